import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { leaveApp, returnToApp } from '../phone/appState';
import { killProcess, startProcess, wait } from '../phone/process';
import { control, expectNoBareText } from './screen';
import { SERVER_URL } from './server';

// What the person holding the phone does.

/** The moment that a person takes to look at the screen. */
async function glance() {
  await wait(1000);
  expectNoBareText();
}

export const waitForPoll = () => wait(16_000);

/** Starts the app from its entry file, as built with the settings in `build`. */
export async function launchApp(build) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', SERVER_URL, ...build });
  await returnToApp();
  startProcess(() => require('../../../app/index'));
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await glance();
}

/** Swipes the app away. Unlike a kill, this lets it know that it is leaving. */
export async function closeApp() {
  await leaveApp();
  await killProcess();
}

export async function restartApp() {
  await closeApp();
  await launchApp();
}

export async function tap(...names) {
  for (const name of names) {
    const target = control(name);
    expect(target).toBeEnabled();
    fireEvent.press(target);
    await glance();
  }
}

/** Types each text into the field that has its key as a label. */
export async function fillIn(texts) {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await glance();
  }
}

export async function dragSlider(value) {
  fireEvent(screen.getByLabelText('Progress'), 'slidingComplete', value);
  await glance();
}

export async function writeComment(text) {
  await fillIn({ Comment: text });
  await tap('Send comment');
}

export async function signIn({ email }) {
  await tap('Use a password');
  await fillIn({ 'E-mail': email, Password: 'not checked by the stand-in' });
  await tap('Sign in');
}

export const signOut = () => tap('Profile', 'Sign out');

export async function launchAs(person, build) {
  await launchApp(build);
  await signIn(person);
}
