import { Icon } from './Icon';
import { Row, SHRINK } from './Layout';
import { Text } from './Text';

/** A small fact, led by its icon. */
export const IconLine = ({ icon, tone, ...text }) => (
  <Row gap={6} style={SHRINK}>
    <Icon name={icon} size={14} tone={tone ?? 'accentIcon'} />
    <Text variant={tone ? 'label' : 'meta'} tone={tone ?? 'muted'} style={SHRINK} {...text} />
  </Row>
);
