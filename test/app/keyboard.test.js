import { fireEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { closest, focus, KEYBOARD_HEIGHT, roomBelow } from './phone/keyboard';
import { launchAs, tap } from './support/person';
import { control } from './support/screen';
import { serveCompany } from './support/server';

beforeEach(async () => {
  const { employee, assign } = await serveCompany();
  const task = await assign({ status: 'in_progress' });
  await launchAs(employee);
  await tap(task.title);
});

test('a sheet rises above the keyboard, with its button outside the part that scrolls', async () => {
  await tap("I'm blocked");

  await focus(control('Note (optional)'));

  expect(roomBelow(control('Note (optional)'))).toBe(KEYBOARD_HEIGHT);
  expect(roomBelow(control('Mark as blocked'))).toBe(KEYBOARD_HEIGHT);
  expect(closest(control('Mark as blocked'), ScrollView)).toBeNull();
});

test('a sheet rises too when it is opened with the keyboard already up', async () => {
  await focus(control('Comment'));
  await tap("I'm blocked");

  await focus(control('Note (optional)'));

  expect(roomBelow(control('Mark as blocked'))).toBe(KEYBOARD_HEIGHT);
});

test('the comment box is scrolled into the room that is left, and Send takes one tap', async () => {
  await focus(control('Comment'));
  const page = closest(control('Comment'), ScrollView);
  page.instance.scrollToEnd.mockClear();

  fireEvent(page, 'layout');

  expect(roomBelow(control('Send comment'))).toBe(KEYBOARD_HEIGHT);
  expect(page.instance.scrollToEnd).toHaveBeenCalled();
  expect(page.props.keyboardShouldPersistTaps).toBe('handled');
});
