import { phoneForEachTest } from '@/e2e/phone/phone';

const phone = phoneForEachTest();

async function chooseTheme(name) {
  await phone.signIn();
  await phone.openSettings();
  await phone.press('radio', name);
}

test("a saved Dark reaches the system's bars and dialogs before the splash goes", async () => {
  await chooseTheme('Dark');
  await phone.quit();
  phone.device.log = [];
  await phone.start();
  await phone.screen.findByText('Asha Rao');
  phone.fire(phone.screen.root, 'layout');
  expect(phone.device.log).toEqual([
    'appearance dark',
    'status bar light',
    'window #061321',
    'splash hidden',
  ]);
  expect(phone.device.navigationButtons).toBe(phone.native.Platform.select({ android: 'light' }));
});

test('System hands the choice back to the phone', async () => {
  await chooseTheme('Dark');
  await phone.press('radio', 'System');
  expect(phone.device.log.slice(-3)).toEqual([
    'appearance unspecified',
    'status bar dark',
    'window #FBF7EB',
  ]);
});

test('the keyboard follows the theme, and the form, its button and a toast are above it', async () => {
  await chooseTheme('Dark');
  await phone.press('button', 'Back');
  await phone.press('button', 'Request Remark');
  expect((await phone.screen.findByLabelText('Message')).props.keyboardAppearance).toBe('dark');

  const space = phone.screen.UNSAFE_getByType(phone.native.KeyboardAvoidingView);
  const frame = space.children[0];
  phone.fire(frame, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 580 } },
  });
  for (const event of ['keyboardWillShow', 'keyboardDidShow'])
    phone.native.DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 340, height: 300 } });
  await phone.until(() =>
    expect(phone.native.StyleSheet.flatten(frame.props.style).paddingBottom).toBe(240),
  );
  expect(phone.library.within(space).getByRole('button', { name: 'Submit' })).toBeTruthy();

  await phone.press('radio', 'Administration');
  await phone.type('Subject', 'Bus pass');
  await phone.type('Message', 'Where do we renew it?');
  await phone.press('button', 'Submit');
  let toast = await phone.screen.findByText('Request sent');
  const bottomOf = ({ props }) => phone.native.StyleSheet.flatten(props.style)?.bottom;
  while (bottomOf(toast) === undefined) toast = toast.parent;
  expect(bottomOf(toast)).toBeGreaterThan(300);
});
