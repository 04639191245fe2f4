import { phoneForEachTest } from '../phone';
import { Inspector } from './inspector';
import { schoolOfLongNames } from './long-names';

const phone = phoneForEachTest(schoolOfLongNames);

test('every text of the diary, homework and timetable can be read whole', async () => {
  const inspector = new Inspector(phone);
  await phone.signIn();
  await inspector.inspect('Latest remark');
  await phone.press('tab', 'Diary');
  await inspector.inspect('Linear equations');
  phone.open('/timetable');
  await inspector.inspect('Week');
  await phone.press('radio', 'Week');
  await inspector.inspect('Week');
  phone.open('/attendance');
  await inspector.inspect('Present');
  phone.open('/more/requests/new');
  await inspector.inspect('Submit');
  phone.open('/more/settings');
  await inspector.inspect('Sign out');
  expect(inspector.faults).toEqual([]);
});
