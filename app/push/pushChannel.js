/**
 * @typedef {object} PushChannel How news of a task reaches a person who is not looking at it.
 * @property {(userId: string) => void} register Stores the Device record and starts delivering.
 * @property {() => Promise<void>} unregister Stops, and withdraws all that is shown or scheduled.
 * @property {(handler: (message: { taskId: ?string, opened: boolean }) => void) => () => void} onMessage
 *   Calls `handler` when a message arrives, and with `opened` when it is tapped.
 * @property {() => Promise<'granted' | 'denied' | 'unasked' | 'unavailable'>} getPermission
 * @property {() => Promise<void>} requestPermission
 */

// The PUSH_CHANNEL build setting names the module behind this import: see metro.config.js.
export { pushChannel } from 'doneby-push-channel';
