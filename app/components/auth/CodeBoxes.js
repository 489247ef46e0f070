import { Platform, StyleSheet, View } from 'react-native';
import { CODE_DIGITS } from '../../../rules/inputs.js';
import { RADIUS, useColors } from '../../theme';
import { BareInput, Field, useFieldBox } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** A box for each digit, drawn under one real input so that paste and autofill work. */
export function CodeBoxes({ value, error, onChangeText, onBlur, onComplete, ...input }) {
  const colors = useColors();
  const { isFocused, handlers } = useFieldBox({ onBlur });

  function type(text) {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_DIGITS);
    onChangeText(digits);
    if (digits.length === CODE_DIGITS && digits !== value) onComplete();
  }

  const isNext = (index) => isFocused && index === Math.min(value.length, CODE_DIGITS - 1);
  return (
    <Field error={error}>
      <View>
        <Row aria-hidden gap={5}>
          {Array.from({ length: CODE_DIGITS }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                {
                  backgroundColor: colors.card,
                  borderColor: isNext(index) ? colors.accentIcon : colors.border,
                },
              ]}>
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <BareInput
          aria-label="Sign-in code"
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={type}
          style={styles.input}
          {...handlers}
          {...input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 56,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view that is fully transparent.
  input: { position: 'absolute', inset: 0, opacity: Platform.OS === 'web' ? 0 : 0.02 },
});
