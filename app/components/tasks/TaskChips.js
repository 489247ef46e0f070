import { PRIORITY_LABELS, STATUS_LABELS } from '../../../rules/tasks.js';
import { Chip } from '../ui/Chip';
import { PRIORITY_LOOKS, STATUS_LOOKS } from './looks';

export const StatusChip = ({ status }) => (
  <Chip label={STATUS_LABELS[status]} hue={STATUS_LOOKS[status].hue} />
);

export const PriorityChip = ({ priority }) => (
  <Chip label={PRIORITY_LABELS[priority]} {...PRIORITY_LOOKS[priority]} />
);

export const UnsentChip = () => <Chip label="Waiting to send" icon="upload-cloud" />;
