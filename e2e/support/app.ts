import { expect } from '@playwright/test';

import { PARENT, PASSWORD } from './school';

export const GROUNDS = { light: 'rgb(251, 247, 235)', dark: 'rgb(6, 19, 33)' };

/** The app as a user meets it: by role and name, and only what is on screen. */
export class App {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  role(role, name, options = {}) {
    return this.page.getByRole(role, { name, exact: typeof name === 'string', ...options });
  }

  button(name) {
    return this.role('button', name);
  }

  /** Leaves out screens behind the open one and the pages beside the open day. */
  text(text) {
    const reachable = this.page.locator(':not([aria-hidden="true"] *, #announcer):visible');
    return this.page.getByText(text, { exact: typeof text === 'string' }).and(reachable);
  }

  period(first, last) {
    return this.role('group', last ? `Period ${first} to ${last}` : `Period ${first}`);
  }

  async expectStudent(name) {
    await expect(this.button(new RegExp(`^Switch student, showing ${name}`))).toBeVisible();
  }

  get date() {
    return this.button('Pick a date');
  }

  get offlineBar() {
    return this.text(/^Offline – last updated at/);
  }

  async open(path) {
    await this.page.goto(this.url + path);
  }

  async submitSignIn(email, password = PASSWORD) {
    await this.role('textbox', 'Email').fill(email);
    await this.page.getByLabel('Password').fill(password);
    await this.button('Sign in').click();
  }

  async signIn(path = '/', email = PARENT, password = PASSWORD) {
    await this.open(path);
    await this.submitSignIn(email, password);
    await expect(this.role('tab', 'Diary')).toBeVisible();
  }

  async openGoogle() {
    const popup = this.page.waitForEvent('popup');
    await this.button('Continue with school Google account').click();
    return popup;
  }

  async signOut() {
    await this.more('Settings');
    await this.button('Sign out').click();
  }

  /** Waits until that many children's years are stored. */
  async downloaded(children = 3) {
    const complete = () =>
      Object.keys(localStorage).filter((key) => key.includes('checked-at')).length;
    await expect.poll(() => this.page.evaluate(complete)).toBe(children);
  }

  storage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  async tab(name) {
    await this.role('tab', name).click();
  }

  async more(item) {
    await this.tab('More');
    // A second tap leaves whatever was open in the tab.
    await this.tab('More');
    await this.button(new RegExp(`^${item}`)).click();
  }

  async openSwitcher() {
    await this.button(/^Switch student/).click();
    return this.role('dialog', 'Switch student');
  }

  async switchTo(name) {
    const sheet = await this.openSwitcher();
    await sheet.getByRole('button', { name }).click();
    await expect(sheet).toBeHidden();
  }

  async writeRequest(message = 'Could we have some more exercises?') {
    await this.button(/^(Choose a teacher|To Mx)/).click();
    await this.role('radio', /^Mx/).first().click();
    await this.role('textbox', 'Subject').fill('Extra practice');
    await this.role('textbox', 'Message').fill(message);
  }

  async sendRequest() {
    await this.writeRequest();
    await this.button('Submit').click();
    await expect(this.text('Request sent')).toBeVisible();
  }

  async expectTheme(scheme) {
    await expect(this.role('main')).toHaveCSS('background-color', GROUNDS[scheme]);
  }

  /** A long list draws a row only when it comes near. */
  async scrollTo(row) {
    await this.page.mouse.move(195, 600);
    await expect(async () => {
      await this.page.mouse.wheel(0, 400);
      await expect(row).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
    await row.click({ trial: true });
  }

  /** Moves a real finger, so that the browser's own scrolling and snapping run. */
  async drag([fromX, fromY], [toX, toY], beforeLifting = async () => {}) {
    const browser = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: fromX, y: fromY });
    for (let step = 1; step <= 12; step++) {
      await touch('touchMove', {
        x: fromX + ((toX - fromX) * step) / 12,
        y: fromY + ((toY - fromY) * step) / 12,
      });
    }
    await beforeLifting();
    await touch('touchEnd');
    await browser.detach();
  }

  /** The app's files still load, as a phone's do. */
  async cutOffApi() {
    const api = /\/(me|students|remarks|requests|events|devices|auth)(\/|\?|$)/;
    await this.page.route(api, (route) =>
      route.request().isNavigationRequest() ? route.continue() : route.abort(),
    );
  }

  async restoreApi() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  async resume() {
    for (const state of ['hidden', 'visible']) {
      await this.page.evaluate(async (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
        await new Promise(requestAnimationFrame);
      }, state);
    }
  }
}
