import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, TYPE, useColors } from '../../theme';
import { Icon } from './Icon';
import { FILL, Row, Stack } from './Layout';
import { MAX_TEXT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

/** A text input in the app's type, with no box of its own. */
export function BareInput({ style, ...rest }) {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      style={[
        TYPE.input,
        { color: colors.text },
        styles.bare,
        !rest.multiline && styles.oneLine,
        style,
      ]}
      {...rest}
    />
  );
}

/** The colours of a field's box, and the handlers that make it show focus. */
export function useFieldBox({ error, onFocus, onBlur } = {}) {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const restingBorder = isFocused ? colors.accentIcon : colors.border;
  return {
    isFocused,
    box: { backgroundColor: colors.card, borderColor: error ? colors.danger : restingBorder },
    handlers: {
      onFocus(event) {
        setFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setFocused(false);
        onBlur?.(event);
      },
    },
  };
}

/** Puts a control's error, or else its hint, under it. */
export const Field = ({ error, hint, children }) => (
  <Stack gap={4}>
    {children}
    {Boolean(error || hint) && (
      <Text
        variant="meta"
        tone={error ? 'danger' : 'muted'}
        role={error ? 'alert' : undefined}
        style={styles.note}>
        {error || hint}
      </Text>
    )}
  </Stack>
);

const BoxLabel = (props) => <Text aria-hidden variant="label" tone="muted" {...props} />;

export function TextField({
  label,
  error,
  hint,
  multiline,
  rows = 3,
  accessory,
  onFocus,
  onBlur,
  ...input
}) {
  const { box, handlers } = useFieldBox({ error, onFocus, onBlur });
  return (
    <Field error={error} hint={hint}>
      <View style={[styles.box, box]}>
        <BoxLabel style={styles.label}>{label}</BoxLabel>
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={multiline}
          style={[
            styles.input,
            multiline && { minHeight: 42 + 22 * rows },
            accessory && styles.besideAccessory,
          ]}
          {...handlers}
          {...input}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, value, placeholder, error, hint, onPress }) {
  const { box } = useFieldBox({ error });
  return (
    <Field error={error} hint={hint}>
      <Touchable
        label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, styles.picker, box]}>
        <Row>
          <Stack gap={2} style={FILL}>
            <BoxLabel>{label}</BoxLabel>
            <Text variant="input" tone={value ? 'text' : 'muted'}>
              {value ?? placeholder}
            </Text>
          </Stack>
          <Icon name="chevron-down" tone="muted" />
        </Row>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box around the input shows its focus.
  bare: { outlineWidth: 0, outlineStyle: 'solid', minWidth: 0 },
  // iOS draws one line of input too low when it has a line height.
  oneLine: Platform.select({ ios: { lineHeight: undefined }, default: {} }),
  box: { borderRadius: RADIUS.field, borderWidth: 1 },
  label: { paddingHorizontal: 14, paddingTop: 10 },
  // Reaches up behind the label, so that a tap anywhere in the box lands on the input.
  input: {
    marginTop: -28,
    paddingTop: 30,
    paddingBottom: 10,
    paddingHorizontal: 14,
    textAlignVertical: 'top',
  },
  besideAccessory: { paddingRight: 64 },
  accessory: { position: 'absolute', right: 10, top: 0, bottom: 0, justifyContent: 'center' },
  picker: { paddingHorizontal: 14, paddingVertical: 10 },
  note: { paddingHorizontal: 4 },
});
