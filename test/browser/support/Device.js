import { expect } from '@playwright/test';

const exactly = (name) => ({ name, exact: typeof name === 'string' });

// Earlier screens stay in the page, and tabs that are not in front are only hidden from assistive
// technology.
const IN_FRONT = ':visible:not([aria-hidden="true"] *):not([inert] *)';

/** A part of the screen, found and used the way a person would. */
class Area {
  constructor(locator) {
    this.locator = locator;
    this.page = locator.page();
  }

  inFront = (locator) => locator.and(this.page.locator(IN_FRONT));

  role = (role, name) => this.locator.getByRole(role, name === undefined ? {} : exactly(name));

  button = (name) => this.role('button', name);

  field = (label) => this.inFront(this.locator.getByLabel(label, { exact: true }));

  text = (text) => this.inFront(this.locator.getByText(text, exactly(text)));

  tap = (name) => this.button(name).click();

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }
}

/** One person's browser. */
export class Device extends Area {
  constructor(page) {
    super(page.locator('body'));
    this.sheet = new Area(page.getByRole('dialog'));
    this.topCard = new Area(this.inFront(page.getByTestId('top-card')));
    this.log = new Area(page.getByRole('log'));
    this.rows = this.inFront(page.getByTestId('task-row'));
  }

  row = (title) => new Area(this.rows.filter({ has: this.page.getByText(title, { exact: true }) }));

  alert = (text) => this.role('alert').filter({ hasText: text });

  goTo = (tab) => this.role('tab', new RegExp(`^${tab}`)).click();

  choose = (name) => this.role('radio', new RegExp(`^${name}`)).click();

  openRow = (title) => this.row(title).text(title).click();

  visit = (path) => this.page.goto(new URL(`/app/${path}`, this.page.url()).href);

  setOffline = (offline) => this.page.context().setOffline(offline);

  /** Lists refetch when the app comes to the front, which saves waiting for the next poll. */
  comeBack = () => this.#setVisibility('visible');

  leave = () => this.#setVisibility('hidden');

  #setVisibility(value) {
    return this.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }

  async enterCode(email, code) {
    await this.fill({ 'E-mail': email });
    await this.tap('I have a code');
    await this.fill({ 'Sign-in code': code });
  }

  async signOut() {
    await this.goTo('Profile');
    await this.tap('Sign out');
    await expect(this.role('heading', 'Sign in')).toBeVisible();
  }

  async submit(note = '') {
    await this.tap('Submit');
    await this.sheet.fill({ 'Note (optional)': note });
    await this.sheet.tap('Submit');
  }

  async comment(text) {
    await this.fill({ Comment: text });
    await this.tap('Send comment');
  }

  /** Puts a finger down at `start`, moves it through `points`, and lifts it. */
  async touch(start, ...points) {
    const screen = await this.page.context().newCDPSession(this.page);
    const send = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await send('touchStart', start);
    for (const point of points) await send('touchMove', point);
    await send('touchEnd');
  }

  /** Scrolls a list, whose rows appear only as they come near, until `target` is in full view. */
  async scrollTo(target) {
    await this.page.mouse.move(195, 500);
    await expect(async () => {
      await this.page.mouse.wheel(0, 1200);
      await expect(target).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0], timeout: 40_000 });
  }

  /** How many taps the page itself received during `work`. */
  async countTaps(work) {
    const counter = await this.page.evaluateHandle(() => {
      const seen = { taps: 0 };
      window.addEventListener('pointerdown', () => seen.taps++, true);
      return seen;
    });
    await work();
    return counter.evaluate(({ taps }) => taps);
  }

  /** The browser notifications that are showing. */
  notifications = () =>
    this.page.evaluate(() =>
      [...window.shownNotifications.values()].map(({ title, body }) => ({ title, body }))
    );

  storedText = () => this.page.evaluate(() => JSON.stringify(localStorage));
}
