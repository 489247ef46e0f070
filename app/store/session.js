import { create } from 'zustand';
import { postSignIn, postSignOut } from '../api/account';
import { connect } from '../api/client';
import { identifyUser } from '../crashReports/crashReports';
import { onLeave } from '../platform/appPresence';
import { stopAll } from '../platform/stopAll';
import { recallServer, rememberServer } from '../platform/serverAddress';
import { pushChannel } from '../push/pushChannel';
import { resetAccountStores } from './accountStore';
import { keepDeviceCopy, loadDeviceCopy, saveDeviceCopy, wipeDeviceCopy } from './deviceCopy';
import { setOnline, watchNetwork } from './network';
import { hideNotice } from './notices';
import { adoptStoredEdits } from './outbox';
import { keepSending } from './outboxSender';
import { eraseAllEdits } from './outboxStorage';
import { currentUser, receiveMe } from './profile';
import { forgetLogin, recallLogin, rememberLogin } from './savedLogin';
import { endEveryUndo } from './undo';

export { postCodeRequest as requestCode } from '../api/account';

/**
 * `account` names the server and person signed in, and keys all that the device stores for them.
 * `passwordPrompt` is 'optional' or 'required' just after a first sign-in.
 */
export const useSession = create(() => ({
  ready: false,
  server: null,
  account: null,
  passwordPrompt: null,
  wasDisabled: false,
}));

const accountOf = ({ server, userId }) => `${encodeURIComponent(server)}/${userId}`;

let active = null;

function begin(login) {
  const { server, token, userId } = login;
  const account = accountOf(login);
  connect({ server, token, onReachable: setOnline, onRejected: end });
  identifyUser(userId);
  pushChannel.register(userId);
  const stop = stopAll([
    watchNetwork(server),
    keepDeviceCopy(account),
    keepSending(account),
    onLeave(endEveryUndo),
  ]);
  active = { login, stop };
  useSession.setState({ ready: true, server, account, wasDisabled: false });
}

// The stored outbox stays: it is sent when the same person signs in again.
async function end(error) {
  if (!active) return;
  const { login, stop } = active;
  active = null;
  stop();
  connect({ server: login.server });
  identifyUser(null);
  hideNotice();
  useSession.setState({
    account: null,
    passwordPrompt: null,
    wasDisabled: error?.code === 'disabled',
  });
  resetAccountStores();
  await Promise.allSettled([
    forgetLogin(login),
    wipeDeviceCopy(accountOf(login)),
    pushChannel.unregister(),
  ]);
}

async function loadAccount(login) {
  await loadDeviceCopy(accountOf(login));
  await adoptStoredEdits(accountOf(login));
}

function pointAt(server) {
  connect({ server });
  useSession.setState({ ready: true, server });
}

/** Picks up where the last launch left off, without asking the server. */
export async function restoreSession() {
  const login = await recallLogin();
  if (login) await loadAccount(login);
  if (currentUser().id) return begin(login);
  resetAccountStores();
  pointAt(await recallServer());
}

export async function chooseServer(server) {
  await rememberServer(server);
  pointAt(server);
}

export async function signIn(credentials, { mustChoosePassword = false } = {}) {
  const { token, user, firstSignIn } = await postSignIn(credentials);
  const login = { server: useSession.getState().server, userId: user.id, token };
  await loadAccount(login);
  receiveMe(user);
  await saveDeviceCopy(accountOf(login));
  await rememberLogin(login);
  if (firstSignIn) {
    useSession.setState({ passwordPrompt: mustChoosePassword ? 'required' : 'optional' });
  }
  begin(login);
}

export const closePasswordPrompt = () => useSession.setState({ passwordPrompt: null });

export async function signOut() {
  const { account } = useSession.getState();
  // With no signal the token cannot be revoked, but this device still forgets it.
  await postSignOut().catch(() => {});
  await end();
  await eraseAllEdits(account);
}
