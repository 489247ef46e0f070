import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { EMAIL_INPUT, FormFailure, FormText } from '../ui/FormParts';
import { Row, Stack } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';

/** One step of signing in: a title, its fields, a button, and links to the other ways. */
export const Step = ({ title, text, form, action, links, children }) => (
  <>
    <Stack gap={4}>
      <Heading variant="title">{title}</Heading>
      {Boolean(text) && <Text tone="muted">{text}</Text>}
    </Stack>
    {children}
    <FormFailure form={form} />
    <Button title={action} busy={form.isSaving} onPress={form.submit} />
    {links && (
      <Row wrap gap={0} style={styles.links}>
        {links}
      </Row>
    )}
  </>
);

export const EmailField = ({ form }) => (
  <FormText
    form={form}
    name="email"
    label="E-mail"
    placeholder="name@example.com"
    autoComplete="email"
    onSubmitEditing={form.submit}
    {...EMAIL_INPUT}
  />
);

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly' } });
