import { useController } from 'react-hook-form';
import { useIsOnline } from '../../store/network';
import { Button } from './Button';
import { Callout } from './Callout';
import { TextField } from './Field';
import { Pill, PillGroup } from './Pill';
import { Footer } from './Screen';
import { SwitchRow } from './SettingRow';
import { Text } from './Text';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** A text field, or another input `as` one, that belongs to a form from useCheckedForm. */
export function FormText({ as: Input = TextField, form, name, ...rest }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormChoice({ form, name, label, labels }) {
  const { field } = useController({ control: form.control, name });
  return (
    <PillGroup role="radiogroup" label={label}>
      {Object.entries(labels).map(([value, title]) => (
        <Pill
          key={value}
          role="radio"
          title={title}
          on={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </PillGroup>
  );
}

export function FormSwitch({ form, name, ...row }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...row} />;
}

/** Why a form was not saved, when the cause is none of its fields. */
export function FormFailure({ form: { failure, submit } }) {
  if (!failure) return null;
  const retry = failure.isWorthRetrying && (
    <Button small kind="outline" title="Retry" onPress={submit} />
  );
  return (
    <Callout role="alert" hue="red" icon="alert-circle" title={failure.message} action={retry} />
  );
}

export function SaveFooter({ form, title = 'Save' }) {
  const isOnline = useIsOnline();
  return (
    <Footer>
      {isOnline ? (
        <FormFailure form={form} />
      ) : (
        <Text center variant="meta" tone="muted">
          Saving needs a connection. What you typed stays here.
        </Text>
      )}
      <Button title={title} busy={form.isSaving} disabled={!isOnline} onPress={form.submit} />
    </Footer>
  );
}
