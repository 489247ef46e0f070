import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import { native, settle } from './process';

// Jest lays nothing out. This plays the system's keyboard events to views that fill the window.

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const KEYBOARD_HEIGHT = 336;

const move = native((motion, height) => {
  const endCoordinates = { screenY: WINDOW.height - height, height };
  for (const tense of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    DeviceEventEmitter.emit(`keyboard${tense}${motion}`, { endCoordinates });
  }
});

jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => move('Hide', 0));

afterEach(() => act(() => void DeviceEventEmitter.emit('keyboardDidHide')));

/** Focuses `field`. As on a phone, a keyboard that is already up sends no new event. */
export async function focus(field) {
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
    fireEvent(view.children[0], 'layout', { persist() {}, nativeEvent: { layout: WINDOW } });
  }
  fireEvent(field, 'focus');
  if (!Keyboard.isVisible()) move('Show', KEYBOARD_HEIGHT);
  await settle();
}

export const closest = (element, type) =>
  !element || element.type === type ? element : closest(element.parent, type);

/** How much of the window is kept free below `element`. */
export function roomBelow(element) {
  const [frame] = closest(element, KeyboardAvoidingView).children;
  return StyleSheet.flatten(frame.props.style).paddingBottom;
}
