import { phoneForAllTests } from '@/e2e/phone/phone';
import { entry, TODAY } from '@/e2e/support/school';

const phone = phoneForAllTests();

beforeAll(() => phone.signIn());
beforeEach(async () => {
  phone.reportConnection({ isConnected: true });
  phone.open(`/diary/${TODAY}?student=asha`);
  await phone.screen.findByText('Linear equations');
});

test("the system's picker is bounded by the year, at local noon, and turns to the date", async () => {
  await phone.press('button', 'Pick a date');
  const isIos = phone.native.Platform.OS === 'ios';
  const picker = isIos
    ? phone.screen.UNSAFE_getByType('DateTimePicker').props
    : phone.device.androidPicker;
  expect(picker).toMatchObject({
    value: new Date(2027, 0, 11, 12),
    minimumDate: new Date(2026, 8, 1, 12),
    maximumDate: new Date(2027, 5, 30, 12),
  });
  expect(picker.themeVariant).toBe(isIos ? 'light' : undefined);

  picker.onValueChange({}, new Date(2026, 9, 7, 0, 5));
  if (isIos) await phone.press('button', 'Done');
  expect(await phone.screen.findByText('Writing about a café in Zürich')).toBeTruthy();
  expect(phone.device.androidPicker).toBeUndefined();
});

test('a swipe turns the day, and a late scroll event after an arrow does not turn it back', async () => {
  const { width } = phone.native.Dimensions.get('window');
  const daysSinceSeptember = 132;
  const scrollTo = (days) =>
    phone.fire(phone.screen.getByTestId('day-pager'), 'scroll', {
      nativeEvent: {
        contentOffset: { x: (daysSinceSeptember + days) * width },
        layoutMeasurement: { width },
      },
    });

  [0.1, 0.6, 1].forEach(scrollTo);
  await phone.screen.findByText('Tuesday 12 January');
  await phone.press('button', 'Next day');
  scrollTo(1);
  expect(phone.screen.getByText(/^Wednesday 13 Jan/)).toBeTruthy();
  expect(phone.native.AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Wednesday 13 January 2027',
  );
});

test('a tick has a light haptic and survives a restart', async () => {
  await phone.press('checkbox', 'Mathematics: Exercise 4.2');
  expect(phone.device.log).toContain('haptic light');
  await phone.start();
  await phone.press('tab', 'Diary');
  expect(await phone.screen.findByRole('checkbox', { checked: true })).toBeTruthy();
});

test('"Share this day" goes to the share sheet, and a link to the browser', async () => {
  const share = jest.spyOn(phone.native.Share, 'share').mockResolvedValue({});
  await phone.press('button', 'Share this day');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Linear equations') });

  phone.native.Linking.openURL.mockResolvedValue(true);
  await phone.loadRecords({
    entries: [entry('link', 'asha-1-5', TODAY, 'See https://example.org/a.')],
  });
  await phone.press('link', 'https://example.org/a');
  expect(phone.native.Linking.openURL).toHaveBeenCalledWith('https://example.org/a');
});

test('pulling the page refreshes it, with no Refresh button', async () => {
  // With the long poll stopped, only the pull can bring the change.
  phone.reportConnection({ isConnected: false });
  await phone.screen.findByText(/^Offline/);
  await phone.loadRecords({ entries: [entry('volcano', 'asha-1-5', TODAY, 'Volcanoes')] });
  phone.fire(phone.screen.UNSAFE_getAllByType(phone.native.RefreshControl).at(-1), 'refresh');
  await phone.screen.findByText('Volcanoes');
  expect(phone.screen.queryByText('Refresh')).toBeNull();
});

test('the back button closes the switcher, and a choice in it is announced', async () => {
  await phone.press('button', /^Switch student/);
  phone.fire(phone.screen.UNSAFE_getByType(phone.native.Modal), 'requestClose');
  expect(phone.screen.queryByText("Everyone's homework")).toBeNull();

  await phone.press('button', /^Switch student/);
  await phone.press('button', /Ben Rao/);
  await phone.screen.findByText('Halves and quarters');
  expect(phone.native.AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Switched to Ben',
  );
});

test('a touch on the page holds background work back until the user is still', async () => {
  const { betweenTaps } = jest.requireActual('@/src/state/touches');
  const work = jest.fn();
  phone.fire(phone.screen.getByText('Linear equations'), 'touchStart');
  const waiting = betweenTaps().then(work);
  await new Promise(setImmediate);
  expect(work).not.toHaveBeenCalled();
  await waiting;
  expect(work).toHaveBeenCalled();
});
