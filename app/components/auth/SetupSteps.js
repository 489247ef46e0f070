import { useState } from 'react';
import { INPUTS } from '../../../rules/inputs.js';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { signIn } from '../../store/session';
import { LinkButton } from '../ui/Button';
import { FormText } from '../ui/FormParts';
import { EmailField, Step } from './Step';

function SetupCodeStep({ credentials, onAccepted }) {
  const form = useCheckedForm({
    inputs: { email: INPUTS.email, code: INPUTS.code },
    defaultValues: credentials,
    save: (values) =>
      signIn(values).catch((error) => {
        if (error.code !== 'setup_required') throw error;
        onAccepted(values);
      }),
  });
  return (
    <Step
      title="Set up Doneby"
      text="Enter your e-mail address, and the setup code that the server printed when it started."
      form={form}
      action="Continue">
      <EmailField form={form} />
      <FormText
        form={form}
        name="code"
        label="Setup code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </Step>
  );
}

function OrganizationStep({ credentials, mailEnabled, onBack }) {
  const form = useCheckedForm({
    inputs: { organizationName: INPUTS.orgName, name: INPUTS.personName },
    defaultValues: { organizationName: '', name: '' },
    save: (names) => signIn({ ...credentials, ...names }, { mustChoosePassword: !mailEnabled }),
  });
  return (
    <Step
      title="Create organization"
      text={`You will be its first Admin, as ${credentials.email}.`}
      form={form}
      action="Create organization"
      links={<LinkButton title="Use another address" onPress={onBack} />}>
      <FormText form={form} name="organizationName" label="Organization name" autoFocus />
      <FormText
        form={form}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </Step>
  );
}

/** The first run of a server: the setup code, and then the organization. */
export function SetupSteps({ mailEnabled }) {
  const [{ isAccepted, ...credentials }, setState] = useState({ email: '', code: '' });
  return isAccepted ? (
    <OrganizationStep
      credentials={credentials}
      mailEnabled={mailEnabled}
      onBack={() => setState(credentials)}
    />
  ) : (
    <SetupCodeStep
      credentials={credentials}
      onAccepted={(values) => setState({ ...values, isAccepted: true })}
    />
  );
}
