import Toast from 'react-native-toast-message';
import { explainRefusal } from '../format/refusals';

export const showSuccess = (message, detail) =>
  Toast.show({ type: 'success', text1: message, text2: detail, visibilityTime: 3000 });

/** `subject` names the task, which may not be the one on screen. */
export const showProblem = ({ message, detail, subject, onRetry }) =>
  Toast.show({
    type: 'error',
    text1: message,
    text2: detail,
    visibilityTime: 8000,
    props: { subject, onRetry },
  });

/** Says why a call failed, with Retry where trying again could help. */
export function showFailure(error, retry, subject) {
  if (error.code === 'signed_out') return;
  showProblem({ ...explainRefusal(error), subject, onRetry: error.isWorthRetrying && retry });
}

export const hideNotice = () => Toast.hide();
