import brand from './brand.json';

const INK = '#2A2A2A';
const WHITE = '#FFFFFF';

const shared = {
  ink: INK,
  white: WHITE,
  brand: brand.orange,
  scrim: 'rgba(0, 0, 0, 0.45)',
  veil: 'rgba(255, 255, 255, 0.38)',
  snackbarText: WHITE,
  snackbarMuted: '#D4D4D4',
  snackbarAction: '#FFBF76',
  gradients: {
    orange: ['#FFBF76', brand.orange],
    red: ['#ED8688', '#E37A7A'],
    blue: ['#64B0E9', '#5CA6E8'],
    brown: ['#855E42', '#5E402B'],
    navy: brand.navy,
  },
};

// Each hue is a text colour, with the fill that it is readable on.
export const light = {
  ...shared,
  isDark: false,
  page: '#F8F4E8',
  card: WHITE,
  inset: '#FBF1DB',
  track: '#EFE3C8',
  border: '#E5DCC7',
  text: INK,
  muted: '#666666',
  accent: '#B65300',
  accentIcon: '#E56900',
  danger: '#D32F2F',
  snackbar: INK,
  red: '#9B2C2C',
  redFill: '#FFE9E9',
  amber: '#8A5A00',
  amberFill: '#FFF2E0',
  blue: '#1E5A8A',
  blueFill: '#EAF4FD',
  purple: '#7B1FA2',
  purpleFill: '#F3E5F5',
  green: '#2E7D32',
  greenFill: '#E8F5E9',
  grey: '#555555',
  greyFill: '#F1EEE6',
};

export const dark = {
  ...shared,
  isDark: true,
  page: '#1A1A1A',
  card: '#222222',
  inset: '#2A2A2A',
  track: '#313131',
  border: '#313131',
  text: WHITE,
  muted: '#AAAAAA',
  accent: brand.orange,
  accentIcon: brand.orange,
  danger: '#FF453A',
  snackbar: '#3D3D3D',
  red: '#FFB4AE',
  redFill: '#452323',
  amber: '#FFCF8A',
  amberFill: '#3F2F14',
  blue: '#A5D2F7',
  blueFill: '#1B3245',
  purple: '#E1B8F0',
  purpleFill: '#3A2443',
  green: '#A5D6A7',
  greenFill: '#1F3821',
  grey: '#CCCCCC',
  greyFill: '#333333',
};
