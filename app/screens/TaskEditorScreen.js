import { useEffect, useRef } from 'react';
import { ConflictPanel } from '../components/editor/ConflictPanel';
import { TaskFields } from '../components/editor/TaskFields';
import { Callout } from '../components/ui/Callout';
import { SaveFooter } from '../components/ui/FormParts';
import { PendingScreen } from '../components/ui/PendingScreen';
import { Screen, ScreenScroll } from '../components/ui/Screen';
import { TopBar } from '../components/ui/TopBar';
import { useFirstKnown } from '../hooks/useFirstKnown';
import { useNameOf } from '../hooks/usePeople';
import { useTask } from '../hooks/useTask';
import { useTaskEditor } from '../hooks/useTaskEditor';

function Editor({ existing, copied }) {
  const { form, base, conflict, wasRestored } = useTaskEditor({ existing, copied });
  const source = base ?? copied;
  const nameOf = useNameOf({ [source?.assigneeId]: source?.assigneeName });
  const scroll = useRef(null);

  // The conflict and the pickers are at the top, and cannot take the focus as text fields do.
  const { assigneeId, dueAt } = form.formState.errors;
  const problem = assigneeId ?? dueAt ?? conflict;
  useEffect(() => {
    if (problem) scroll.current.scrollTo({ y: 0, animated: false });
  }, [problem]);

  const saveTitle = conflict ? 'Apply my changes again' : 'Save';
  return (
    <Screen
      header={<TopBar title={base ? 'Edit task' : 'New task'} />}
      footer={<SaveFooter form={form} title={saveTitle} />}>
      <ScreenScroll ref={scroll}>
        {conflict && <ConflictPanel conflict={conflict} newer={base} form={form} nameOf={nameOf} />}
        {wasRestored && !conflict && (
          <Callout hue="blue" icon="edit-3" title="What you typed before is back, not yet saved." />
        )}
        <TaskFields form={form} base={base} nameOf={nameOf} />
      </ScreenScroll>
    </Screen>
  );
}

export function TaskEditorScreen({ route }) {
  const { id, copyOf } = route.params ?? {};
  const { task: latest, query } = useTask(id ?? copyOf);
  const task = useFirstKnown(latest);

  if ((id || copyOf) && !task)
    return <PendingScreen title={id ? 'Edit task' : 'New task'} query={query} />;
  return id ? <Editor existing={task} /> : <Editor copied={task} />;
}
