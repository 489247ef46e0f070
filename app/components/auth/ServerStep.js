import { useCheckedForm } from '../../hooks/useCheckedForm';
import { serverInput } from '../../platform/serverAddress';
import { chooseServer } from '../../store/session';
import { FormText } from '../ui/FormParts';
import { Step } from './Step';

export function ServerStep({ server, onChosen }) {
  const form = useCheckedForm({
    inputs: { server: serverInput },
    defaultValues: { server: server ?? '' },
    save: (values) => chooseServer(values.server).then(onChosen),
  });
  return (
    <Step
      title="Where is your Doneby?"
      text="Your organization runs its own server. Its address is in your invitation."
      form={form}
      action="Continue">
      <FormText
        form={form}
        name="server"
        label="Server"
        placeholder="tasks.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Step>
  );
}
