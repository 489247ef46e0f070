import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import { Text } from './Text';

/** Sets apart something that a person wrote. */
export function Quote({ label, children }) {
  const { inset, border } = useColors();
  return (
    <View style={[styles.quote, { backgroundColor: inset, borderColor: border }]}>
      {label && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    borderRadius: RADIUS.field,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 2,
  },
});
