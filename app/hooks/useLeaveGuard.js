import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { askToConfirm } from '../components/ui/ConfirmSheet';

/**
 * Asks before a screen with unsaved changes is left, or its browser tab is closed. Gives a function
 * that leaves unquestioned after a save: back, or by the navigation action that it is given.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    const mayLeave =
      action.followsSave ||
      (await askToConfirm({
        title: 'Discard your changes?',
        text: 'What you changed here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(action);
  });

  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const question = (event) => event.preventDefault();
    window.addEventListener('beforeunload', question);
    return () => window.removeEventListener('beforeunload', question);
  }, [isDirty]);

  return (action = CommonActions.goBack()) => navigation.dispatch({ ...action, followsSave: true });
}
