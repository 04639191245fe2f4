import { phoneForAllTests } from '@/e2e/phone/phone';
import { TODAY } from '@/e2e/support/school';

const DAYS_SINCE_SEPTEMBER = 132;

const phone = phoneForAllTests();
const fire = (...event) => phone.fire(phone.screen.getByTestId('day-pager'), ...event);
const width = () => phone.native.Dimensions.get('window').width;
const offsetOf = (days) => (DAYS_SINCE_SEPTEMBER + days) * width();
const reportScroll = (days) =>
  fire('scroll', {
    nativeEvent: { contentOffset: { x: offsetOf(days) }, layoutMeasurement: { width: width() } },
  });

beforeAll(() => phone.signIn());
beforeEach(async () => {
  phone.open(`/diary/${TODAY}`);
  await phone.press('button', 'Next day');
  await phone.screen.findByText('Tuesday 12 January');
});

test('a swipe turns the day after a jump that reported no scroll', async () => {
  fire('scrollBeginDrag');
  reportScroll(2);
  expect(await phone.screen.findByText(/^Wednesday 13 Jan/)).toBeTruthy();
});

test('a strip that is elsewhere after a jump is brought to the open day', () => {
  const { scrollTo } = phone.native.ScrollView.prototype;
  scrollTo.mockClear();
  reportScroll(0);
  expect(scrollTo.mock.calls).toEqual([[{ x: offsetOf(1), animated: false }]]);
  expect(phone.screen.getByText('Tuesday 12 January')).toBeTruthy();
});
