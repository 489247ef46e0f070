import { View } from 'react-native';
import { INPUTS } from '../../rules/inputs.js';
import { FormSwitch, FormText, SaveFooter } from '../components/ui/FormParts';
import { PendingScreen } from '../components/ui/PendingScreen';
import { Screen, ScreenScroll } from '../components/ui/Screen';
import { Heading } from '../components/ui/Text';
import { TopBar } from '../components/ui/TopBar';
import { changesFrom, useCheckedForm } from '../hooks/useCheckedForm';
import { useFirstKnown } from '../hooks/useFirstKnown';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { showSuccess } from '../store/notices';
import { saveOrg, useOrg } from '../store/profile';

const TITLE = 'Org settings';

function Editor({ org }) {
  const { name, managerCanDeleteTasks, managerCanCreateEmployees } = org;
  const lead = INPUTS.reminderLeadHours;
  const form = useCheckedForm({
    inputs: { name: INPUTS.orgName, reminderLeadHours: lead },
    defaultValues: {
      name,
      managerCanDeleteTasks,
      managerCanCreateEmployees,
      reminderLeadHours: String(org.reminderLeadHours),
    },
    async save(values) {
      const changes = changesFrom(org, values);
      if (changes) await saveOrg(changes);
      showSuccess('Saved');
      leaveSaved();
    },
  });
  const leaveSaved = useLeaveGuard(form.isDirty);

  return (
    <Screen header={<TopBar title={TITLE} />} footer={<SaveFooter form={form} />}>
      <ScreenScroll>
        <FormText form={form} name="name" label="Organization name" />
        <FormText
          form={form}
          name="reminderLeadHours"
          label="Reminder lead time, in hours"
          hint={`Assignees are reminded this long before a task is due. From ${lead.min} to ${lead.max}.`}
          inputMode="numeric"
        />
        <View>
          <Heading variant="cardTitle">Manager permissions</Heading>
          <FormSwitch
            form={form}
            name="managerCanDeleteTasks"
            icon="trash-2"
            title="Managers can delete tasks"
            help="When off, they can still cancel a task."
          />
          <FormSwitch
            form={form}
            name="managerCanCreateEmployees"
            icon="user-plus"
            title="Managers can add employees"
            help="New employees join that Manager's team."
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}

export function OrgSettingsScreen() {
  const latest = useOrg();
  const org = useFirstKnown(latest.id ? latest : null);
  return org ? <Editor org={org} /> : <PendingScreen title={TITLE} query={{}} />;
}
