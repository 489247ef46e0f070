import Toast from 'react-native-toast-message';
import { explainRefusal } from '../format/refusals';

export const showSuccess = (title, detail) =>
  Toast.show({ type: 'success', text1: title, text2: detail, visibilityTime: 3000 });

export const showProblem = (title, detail, onRetry) =>
  Toast.show({
    type: 'error',
    text1: title,
    text2: detail,
    visibilityTime: 8000,
    props: { onRetry },
  });

/** Says why a call failed, with Retry where trying again could help. */
export function showFailure(error, onRetry) {
  if (error.code === 'signed_out') return;
  const { message, detail } = explainRefusal(error);
  showProblem(message, detail, error.isWorthRetrying ? onRetry : undefined);
}

export const hideNotice = () => Toast.hide();
