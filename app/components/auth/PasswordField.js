import { useState } from 'react';
import { LinkButton } from '../ui/Button';
import { FormText } from '../ui/FormParts';

/** A password that can be shown, which saves typing a long one twice. */
export function PasswordField(props) {
  const [isShown, setShown] = useState(false);
  const verb = isShown ? 'Hide' : 'Show';
  return (
    <FormText
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={props.form.submit}
      accessory={<LinkButton title={verb} onPress={() => setShown(!isShown)} />}
      {...props}
    />
  );
}
