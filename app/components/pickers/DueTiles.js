import { timeZoneName } from '../../format/dates';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { MomentTile } from './MomentTile';

export const DueTiles = ({ error, ...moment }) => (
  <Field error={error} hint={`Time zone: ${timeZoneName()}`}>
    <Row wrap gap={12}>
      <MomentTile label="Due date" mode="date" thenTime {...moment} />
      <MomentTile label="Due time" mode="time" {...moment} />
    </Row>
  </Field>
);
