import { countOf } from '../../rules/text.js';
import { askToConfirm } from '../components/ui/ConfirmSheet';
import { forgetAddress } from '../navigation/linking';
import { useNetwork } from '../store/network';
import { adoptStoredEdits, allEdits } from '../store/outbox';
import { sendOutbox } from '../store/outboxSender';
import { signOut, useSession } from '../store/session';
import { endEveryUndo } from '../store/undo';

/** Sends what it can first, and asks before throwing away what it cannot. */
export async function signOutSafely() {
  endEveryUndo();
  await adoptStoredEdits(useSession.getState().account);
  if (useNetwork.getState().online) await sendOutbox();

  const unsaved = allEdits().length;
  const warning = {
    title: `${countOf(unsaved, 'change')} not sent`,
    text: 'Signing out removes unsent changes from this device. Stay signed in to keep them.',
    yes: 'Sign out anyway',
    no: 'Stay signed in',
  };
  if (unsaved > 0 && !(await askToConfirm(warning))) return;
  await signOut();
  forgetAddress();
}
