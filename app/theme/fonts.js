import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';

export const FONT_FILES = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Feather.font,
};

const face = (fontFamily) => (fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const medium = face('PlusJakartaSans_500Medium');
const bold = face('PlusJakartaSans_700Bold');
const extraBold = face('PlusJakartaSans_800ExtraBold');

export const TYPE = {
  brand: extraBold(36, 46),
  figure: extraBold(28, 34),
  title: extraBold(22, 28),
  heading: extraBold(18, 24),
  cardTitle: bold(16, 22),
  // Safari zooms the page on focusing a field with smaller text.
  input: medium(16, 22),
  body: medium(15, 22),
  strong: bold(15, 22),
  meta: medium(13, 18),
  label: bold(13, 18),
  smallLabel: bold(12, 16),
  chip: bold(11, 15),
};
