import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import { IconTile } from './Tile';
import { Button } from './Button';
import { Callout } from './Callout';
import { Card } from './Card';
import { Stack } from './Layout';
import { Text } from './Text';

export const EmptyState = ({ icon, title, text, children }) => (
  <Stack style={styles.empty}>
    <IconTile round icon={icon} size={80} />
    <Text center variant="cardTitle">
      {title}
    </Text>
    {Boolean(text) && (
      <Text center tone="muted">
        {text}
      </Text>
    )}
    {children}
  </Stack>
);

function Skeleton({ cards = 4 }) {
  const bone = [styles.bone, { backgroundColor: useColors().track }];
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={styles.skeleton}>
          <View style={[bone, { width: '75%' }]} />
          <View style={[bone, { width: '45%' }]} />
        </Card>
      ))}
    </Stack>
  );
}

function useBusy(action) {
  const [busy, setBusy] = useState(false);
  async function run() {
    setBusy(true);
    await action();
    setBusy(false);
  }
  return [busy, run];
}

function RetryButton({ query }) {
  const [busy, retry] = useBusy(query.refresh);
  return (
    <Button small kind="outline" icon="refresh-cw" title="Retry" busy={busy} onPress={retry} />
  );
}

/** Stands in for a query that has no answer yet: skeleton cards, or the cause and Retry. */
export function Unanswered({ query, cards }) {
  const { error } = query;
  if (!error) return <Skeleton cards={cards} />;
  return (
    <EmptyState icon={error.isDenied ? 'lock' : 'cloud-off'} title={error.message}>
      {!error.isDenied && <RetryButton query={query} />}
    </EmptyState>
  );
}

/** Says that what is on screen could not be refreshed. The Offline bar covers a lost connection. */
export function StaleWarning({ query }) {
  const { data, error } = query;
  if (!data || !error || error.code === 'offline') return null;
  return (
    <Callout
      hue="red"
      icon="alert-circle"
      title={error.message}
      action={<RetryButton query={query} />}
    />
  );
}

export function PullToRefresh({ query, ...rest }) {
  const { accentIcon } = useColors();
  const [busy, refresh] = useBusy(query.refresh);
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={refresh}
      tintColor={accentIcon}
      colors={[accentIcon]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  skeleton: { gap: 14, paddingVertical: 22 },
  bone: { height: 14, borderRadius: 7 },
});
