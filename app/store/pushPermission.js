import { create } from 'zustand';
import { pushChannel } from '../push/pushChannel';

export const usePushPermission = create(() => ({ permission: null }));

export const checkPermission = async () =>
  usePushPermission.setState({ permission: await pushChannel.getPermission() });

/** Shows the system's question, unless it was answered before. */
export async function askForPermission() {
  if ((await pushChannel.getPermission()) === 'unasked') await pushChannel.requestPermission();
  await checkPermission();
}
