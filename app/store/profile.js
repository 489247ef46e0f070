import isEqual from 'fast-deep-equal';
import { getMe, getOrg, patchOrg, putPassword } from '../api/account';
import { createAccountStore } from './accountStore';

/** The signed-in person and their organization. Both are empty until they are known. */
export const useProfile = createAccountStore({ me: {}, org: {} });

export const useMe = () => useProfile((state) => state.me);

export const useOrg = () => useProfile((state) => state.org);

export const currentUser = () => useProfile.getState().me;

function merge(name, fields) {
  const known = useProfile.getState()[name];
  const merged = { ...known, ...fields };
  if (!isEqual(merged, known)) useProfile.setState({ [name]: merged });
}

export const receiveMe = (fields) => merge('me', fields);

export async function refreshProfile() {
  try {
    const [me, org] = await Promise.all([getMe(), getOrg()]);
    merge('me', me);
    merge('org', org);
  } catch {
    // The known profile serves until the next try.
  }
}

export const saveOrg = async (changes) => merge('org', await patchOrg(changes));

export async function savePassword(passwords) {
  await putPassword(passwords);
  receiveMe({ hasPassword: true });
}
