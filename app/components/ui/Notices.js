import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLUMN, FLOATING_SHADOW } from '../../theme';
import { IconTile } from './Tile';
import { IconButton, LinkButton } from './Button';
import { Card } from './Card';
import { Stack } from './Layout';
import { Text } from './Text';

function Notice({ hue, icon, isVisible, text1, text2, props: { subject, onRetry }, hide }) {
  useAnnouncement(isVisible && text1);
  if (!isVisible) return null;

  function retry() {
    hide();
    onRetry();
  }

  return (
    <View style={styles.frame}>
      <Card role="alert" aria-live="assertive" style={styles.notice}>
        <IconTile round icon={icon} size={36} tone={hue} fill={`${hue}Fill`} />
        <Stack fill gap={2}>
          {subject && (
            <Text variant="meta" tone="muted" numberOfLines={1}>
              {subject}
            </Text>
          )}
          <Text variant="label">{text1}</Text>
          {Boolean(text2) && (
            <Text variant="meta" tone="muted" numberOfLines={4}>
              {text2}
            </Text>
          )}
        </Stack>
        {onRetry && <LinkButton title="Retry" onPress={retry} />}
        <IconButton icon="x" size={18} tone="muted" label="Dismiss notice" onPress={hide} />
      </Card>
    </View>
  );
}

const KINDS = {
  success: (toast) => <Notice hue="green" icon="check" {...toast} />,
  error: (toast) => <Notice hue="red" icon="alert-circle" {...toast} />,
};

export const Notices = () => <Toast config={KINDS} topOffset={useSafeAreaInsets().top + 64} />;

const styles = StyleSheet.create({
  frame: { ...COLUMN, paddingHorizontal: 12 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 2,
    ...FLOATING_SHADOW,
  },
});
