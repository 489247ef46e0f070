import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, useColors } from '../../theme';
import { BrandMark } from '../ui/BrandMark';
import { Gradient } from '../ui/Gradient';
import { FILL, Stack } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';

/** The brand over a bottom panel. The brand gives way first when the keyboard takes the room. */
export function AuthFrame({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Gradient hue="navy" style={FILL}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={[FILL, { paddingTop: insets.top }]}>
        <View style={styles.brand}>
          <BrandMark size={84} />
          <Heading level={1} variant="brand" tone="white">
            Doneby
          </Heading>
          <Text tone="white">Who does it, and by when.</Text>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { backgroundColor: colors.page }]}>
          <Stack style={[styles.content, { paddingBottom: insets.bottom + 20 }]}>{children}</Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, overflow: 'hidden' },
  panel: {
    ...COLUMN,
    maxWidth: 480,
    flexGrow: 0,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
  },
  content: { paddingHorizontal: 20, paddingTop: 28 },
});
