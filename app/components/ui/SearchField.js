import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH } from '../../theme';
import { IconButton } from './Button';
import { BareInput, useFieldBox } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';

export function SearchField({ label, value, onChange, style }) {
  const { box, handlers } = useFieldBox();
  return (
    <Row style={[styles.box, box, style]}>
      <Icon name="search" tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={120}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...handlers}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          size={18}
          tone="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.tile, borderWidth: 1, paddingLeft: 14 },
  input: { flex: 1, minHeight: TOUCH },
});
