import { StyleSheet } from 'react-native';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { EmptyState } from '../components/ui/States';

export const CrashScreen = ({ resetErrorBoundary }) => (
  <Screen>
    <EmptyState
      icon="alert-triangle"
      title="Something went wrong"
      text="Changes that are waiting to send are safe on this device.">
      <Button icon="refresh-cw" title="Retry" onPress={resetErrorBoundary} style={styles.retry} />
    </EmptyState>
  </Screen>
);

const styles = StyleSheet.create({ retry: { paddingHorizontal: 32 } });
