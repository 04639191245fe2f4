import { http, phoneForEachTest } from '@/e2e/phone/phone';
import released from '@/e2e/phone/storage-format-1.json';
import { entry, mapleSchool, slot, TODAY } from '@/e2e/support/school';

// The fixture is all that the web build of release 0.1.0 stored for this school after a tick, a
// request, a send that failed, Dark, "New homework" off, "Not my lesson" on Latin, and a remark
// read offline.
const phone = phoneForEachTest(() => {
  const school = mapleSchool();
  school.slots.push(slot('asha', 1, 6, { id: 'latin', subject: 'Latin' }));
  school.entries.push(entry('amo', 'latin', TODAY, 'Verbs', 'Learn amo', '2027-01-12'));
  return school;
});

/** The key with which that release tried to send the draft. */
const DRAFTS_KEY = 'ec706277b8a5078e1af9733e50fdfd16-1g081qk';

const cached = () => [...phone.device.storage].filter(([key]) => key.startsWith('cache/'));

async function upgrade() {
  await phone.signIn();
  await phone.quit();
  phone.device.storage = new Map(Object.entries(released));
}

test('it opens whole with no signal', async () => {
  await upgrade();
  const before = cached().map(([key]) => key);
  await phone.server.stop();
  await phone.start();
  await phone.screen.findByText('95.0%');
  expect(cached().map(([key]) => key)).toEqual(before.map((key) => key.replace('/1/', '/2/')));

  // A second launch reads what the first one wrote.
  await phone.start();
  await phone.press('tab', 'Diary');
  await phone.screen.findByText('Linear equations');
  await phone.screen.findByRole('checkbox', { name: 'Mathematics: Exercise 4.2', checked: true });
  await phone.screen.findByText('Offline – last updated at 10:30');
  expect(phone.screen.getByText('Music')).toBeTruthy();
  expect(phone.screen.queryAllByText(/Latin|Verbs|Learn amo/).length).toBe(0);

  phone.open('/homework?who=everyone');
  await phone.screen.findByText('Shade the shapes');
  expect(phone.screen.getByText('Exercise 4.2')).toBeTruthy();
  expect(phone.screen.queryAllByText(/Latin|Learn amo/).length).toBe(0);

  await phone.openSettings();
  await phone.screen.findByRole('radio', { name: 'Dark', checked: true });
  await phone.screen.findByRole('switch', { name: 'New homework', checked: false });
  await phone.screen.findByRole('switch', { name: 'Timetable changes', checked: true });
  await phone.press('button', 'Back');
  await phone.screen.findByText('2 new');
  await phone.press('button', 'Request Remark');
  await phone.screen.findByDisplayValue('A thought from before the upgrade');
  expect(phone.screen.getByText('To Mx Abel')).toBeTruthy();
});

test('the first sync fetches the year afresh, reports the read and takes up the news, and the draft goes once', async () => {
  await upgrade();
  // This server catches up with the fixture's event cursor, which counts the school's writes.
  for (const day of [1, 2, 3, 4, 5])
    await phone.loadRecords({ holidays: [{ date: `2027-03-0${day}`, title: 'Spring break' }] });
  const remark = { id: 'new', studentId: 'ben', category: 'academic', text: 'Good work.' };
  await phone.loadRecords({ remarks: [{ ...remark, createdAt: '2027-01-11T09:00:00Z' }] });
  await phone.start();
  await phone.screen.findByText('New remark for Ben');

  const answer = (name) =>
    JSON.parse(cached().find(([key]) => key.includes(`"asha","${name}"`))[1]).data;
  await phone.until(() => {
    for (const name of ['timetable', 'diary/2026-10', 'remarks'])
      expect(answer(name).version).toMatch(/./);
    expect(answer('remarks').remarks.filter(({ readAt }) => readAt)).toMatchObject([
      { id: 'academic' },
    ]);
  });

  const [token] = phone.device.keychain.values();
  const { status } = await http(`${phone.server.url}/students/asha/requests`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'idempotency-key': DRAFTS_KEY,
    },
    body: JSON.stringify(JSON.parse(released.drafts).state['maple/parent/asha/']),
  });
  expect(status).toBe(201);
  phone.open('/more/requests/new');
  await phone.press('button', 'Submit');
  await phone.screen.findByText('Request sent');
  expect((await phone.office('GET', '/school/requests')).requests).toHaveLength(1);
});
