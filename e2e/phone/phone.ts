import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { startDemoServer } from '@/scripts/demo-server';

import { mapleSchool, NOW, PARENT, PASSWORD } from '../support/school';
import { newDevice } from './device';

const TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Node's own client, since the presets replace `fetch`. It follows no redirects. */
export function http(url, { body, ...options } = {}) {
  return new Promise((resolve, reject) => {
    const answer = async (response) =>
      resolve({
        status: response.statusCode,
        location: response.headers.location,
        body: await text(response),
      });
    request(url, options, answer).on('error', reject).end(body);
  });
}

/** The whole app on one simulated phone, against a real server with the test school. */
class Phone {
  get device() {
    return globalThis.device;
  }

  /** Loads the app's modules afresh, as a new process would. Storage and the keychain stay. */
  async boot(appState) {
    await this.quit();
    jest.resetModules();
    this.native = jest.requireActual('react-native');
    const { AppState, Appearance, Linking } = this.native;
    AppState.currentState = appState;
    jest
      .spyOn(Appearance, 'setColorScheme')
      .mockImplementation((scheme) => this.device.log.push(`appearance ${scheme}`));
    Linking.getInitialURL.mockImplementation(async () => this.device.launchUrl);
    jest.requireActual('@/src/state/background-poll');
  }

  async start() {
    await this.boot('active');
    this.library = jest.requireActual('@testing-library/react-native/pure');
    // With a cold cache, Babel compiles the libraries while a test waits for its first screen.
    this.library.configure({ asyncUtilTimeout: 60_000 });
    // Answers come from a real server at any moment, which React's test mode would warn of.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const { Root } = jest.requireActual('@/navigation/Root');
    this.screen = this.library.render(jest.requireActual('react').createElement(Root));
  }

  async quit() {
    this.screen?.unmount();
    this.screen = undefined;
    // Lets the last writes land.
    await new Promise(setImmediate);
  }

  async runBackgroundTask() {
    await this.boot('background');
    const [name] = this.device.registeredTasks.keys();
    return this.device.tasks.get(name)();
  }

  until(check) {
    return this.library.waitFor(check);
  }

  fire(element, event, ...args) {
    this.library.fireEvent(element, event, ...args);
  }

  async press(role, name) {
    const target = role === 'tab' ? this.findTab(name) : this.screen.findByRole(role, { name });
    this.library.fireEvent.press(await target);
  }

  /** On iOS a tab has the role of a button. */
  findTab(name) {
    const isInTabList = (node) =>
      node &&
      (/^tab(list|bar)$/.test(node.props.role ?? node.props.accessibilityRole) ||
        isInTabList(node.parent));
    return this.until(() => {
      const tabs = this.screen.getAllByRole(/^(tab|button)$/, { name }).filter(isInTabList);
      expect(tabs.length).toBe(1);
      return tabs[0];
    });
  }

  reportConnection(state) {
    this.device.netInfo.listeners.forEach((listener) => listener(state));
  }

  /** Follows a link into the running app. */
  open(path) {
    const [, listener] = this.native.Linking.addEventListener.mock.lastCall;
    this.library.act(() => listener({ url: `schooldiary:/${path}` }));
  }

  async type(label, value) {
    this.library.fireEvent.changeText(await this.screen.findByLabelText(label), value);
  }

  async signIn(email = PARENT, password = PASSWORD) {
    await this.start();
    await this.type('Email', email);
    await this.type('Password', password);
    await this.press('button', 'Sign in');
    // The app asks to notify once every year is downloaded.
    await this.until(() => expect(this.device.permission).not.toBe('undetermined'));
    await this.until(() => expect(this.device.storage.get('session')).toMatch(/"eventCursor":"/));
  }

  async openSettings() {
    await this.press('tab', 'More');
    await this.press('button', 'Settings');
  }

  /** Calls the API as the school's own system. */
  async office(method, path, data) {
    const headers = { authorization: 'Bearer key-maple', 'content-type': 'application/json' };
    const options = { method, headers, body: JSON.stringify(data) };
    const { status, body } = await http(this.server.url + path, options);
    if (status >= 300) throw new Error(`${method} ${path}: ${body}`);
    return JSON.parse(body);
  }

  loadRecords(records) {
    return this.office('PUT', '/school/records', records);
  }
}

function phoneBetween(before, after, school, now = NOW) {
  const phone = new Phone();
  const timeouts = [];
  const { setTimeout } = globalThis;
  // Not a spy, which the testing library would take for fake timers.
  globalThis.setTimeout = (...args) => timeouts[timeouts.push(setTimeout(...args)) - 1];
  before(async () => {
    jest.useFakeTimers({ now: new Date(now), advanceTimers: true, doNotFake: TIMERS });
    globalThis.device = newDevice();
    phone.server = await startDemoServer({ records: [school()], now });
    process.env.EXPO_PUBLIC_API_URL = phone.server.url;
  });
  after(async () => {
    await phone.quit();
    await phone.server?.stop();
    // A real process takes its timers with it. The charts leave one that would outlive the test.
    timeouts.splice(0).forEach((timeout) => clearTimeout(timeout));
    jest.useRealTimers();
  });
  return phone;
}

/** Gives each test of a file a new phone and a new server. */
export function phoneForEachTest(school = mapleSchool) {
  return phoneBetween(beforeEach, afterEach, school);
}

/** One phone and one server for a whole file, which saves starting the app for each test. */
export function phoneForAllTests(school = mapleSchool, now) {
  return phoneBetween(beforeAll, afterAll, school, now);
}
