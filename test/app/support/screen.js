import { screen } from '@testing-library/react-native';

const isString = (node) => typeof node === 'string';

const childrenOf = (node) => node?.children ?? [];

const wordsIn = (node) => (isString(node) ? node : childrenOf(node).map(wordsIn).join(''));

/** The Text elements in view, and any string that lies outside one. */
function textNodes(nodes = [screen.toJSON()].flat()) {
  return nodes
    .filter((node) => !node?.props?.['aria-hidden'])
    .flatMap((node) =>
      isString(node) || node?.type === 'Text' ? node : textNodes(childrenOf(node))
    );
}

const shownTexts = () => textNodes().map(wordsIn);

const isShown = (wanted) =>
  shownTexts().some((text) => (isString(wanted) ? text === wanted : wanted.test(text)));

function fail(problem) {
  throw new Error(`${problem} The screen shows:\n${shownTexts().join(' | ')}`);
}

export function expectToSee(...texts) {
  for (const text of texts) if (!isShown(text)) fail(`Expected to see "${text}".`);
}

export function expectNotToSee(text) {
  if (isShown(text)) fail(`Expected not to see "${text}".`);
}

/** Text outside a Text is an error on a phone, but neither a browser nor this renderer minds. */
export const expectNoBareText = () => expect(textNodes().filter(isString)).toEqual([]);

/** The control with this label or text. A sheet comes after the screen that it covers. */
export const control = (name) =>
  screen.queryAllByLabelText(name).at(-1) ??
  screen.queryAllByText(name).at(-1) ??
  fail(`There is no control "${name}".`);
