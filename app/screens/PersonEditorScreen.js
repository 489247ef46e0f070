import { MESSAGES } from '../../rules/messages.js';
import { isInvited, isLeader } from '../../rules/people.js';
import { Invitation, SignInHelp } from '../components/people/Invitation';
import { PersonFields } from '../components/people/PersonFields';
import { SaveFooter } from '../components/ui/FormParts';
import { PendingScreen } from '../components/ui/PendingScreen';
import { Screen, ScreenScroll } from '../components/ui/Screen';
import { TopBar } from '../components/ui/TopBar';
import { useFirstKnown } from '../hooks/useFirstKnown';
import { usePersonEditor } from '../hooks/usePersonEditor';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useMe } from '../store/profile';
import { peopleQuery } from '../store/resources';

const OUT_OF_SCOPE = { error: { message: MESSAGES.forbidden, isDenied: true } };

function Editor({ title, person, people = [] }) {
  const { form, fields, reportCount } = usePersonEditor(person, people);
  return (
    <Screen
      header={<TopBar title={title} />}
      footer={<SaveFooter form={form} title={person ? 'Save' : 'Save and invite'} />}>
      <ScreenScroll>
        {person?.active && isInvited(person) && <Invitation person={person} />}
        <PersonFields form={form} fields={fields} person={person} reportCount={reportCount} />
        {person?.active && !isInvited(person) && <SignInHelp person={person} />}
      </ScreenScroll>
    </Screen>
  );
}

export function PersonEditorScreen({ route }) {
  const id = route.params?.id;
  const me = useMe();
  const query = useScreenQuery(peopleQuery, isLeader(me));
  const person = useFirstKnown(id === me.id ? me : query.items?.find((one) => one.id === id));

  if (!id) return <Editor title="Add person" />;
  const title = id === me.id ? 'Your details' : 'Edit person';
  if (!person) return <PendingScreen title={title} query={query.items ? OUT_OF_SCOPE : query} />;
  return <Editor title={title} person={person} people={query.items} />;
}
