import { expect, it } from 'vitest';

import { DRAFT, remark } from '../testing/school';
import { followEvents, oakServer } from '../testing/server';

it('a reply is unread until its author has read that very reply', async () => {
  const { mother, school, sessionOf } = await oakServer();
  const unread = async () =>
    (await mother.get('/students/asha/requests')).requests[0].unreadReplyId;
  const { id } = await mother.post('/students/asha/requests', DRAFT);
  const reply = async (body: string) =>
    (await school.post(`/school/requests/${id}/messages`, { body })).messages.at(-1).id;
  expect(await unread()).toBeNull();

  const [first, second] = [await reply('Soon.'), await reply('Here it is.')];
  await mother.post(`/requests/${id}/read?reply=${first}`);
  expect(await unread()).toBe(second);

  const feed = await school.get('/school/requests');
  const onTablet = await followEvents(await sessionOf('mother'));
  await mother.post(`/requests/${id}/read?reply=${second}`);
  expect(await unread()).toBeNull();
  expect(await onTablet()).toEqual([{ kind: 'changed', studentId: 'asha' }]);
  expect(await school.get('/school/requests')).toEqual(feed);
});

it.each([
  ['rewritten', { studentId: 'asha', text: 'Careless work.' }],
  ['moved to a sibling', { studentId: 'ben' }],
])('a late read does not mark a remark that was %s meanwhile', async (_, change) => {
  const { mother, school } = await oakServer();
  const held = async (studentId: string) =>
    (await mother.get(`/students/${studentId}/remarks`)).remarks.find(({ id }: any) => id === 'r1');
  const seen = await held('asha');
  await school.load({ remarks: [remark(change)] });

  await mother.post(`/remarks/r1/read?version=${seen.version}`);
  const { readAt, version } = await held(change.studentId);
  expect(readAt).toBeNull();
  await mother.post(`/remarks/r1/read?version=${version}`);
  expect((await held(change.studentId)).readAt).toEqual(expect.any(String));
});
