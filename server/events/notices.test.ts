import { expect, it } from 'vitest';

import { DRAFT } from '../testing/school';
import { followEvents, oakServer } from '../testing/server';
import { changed } from './raise';

it('tells only the author of a reply, and silently of a close', async () => {
  const { mother, school, sessionOf } = await oakServer();
  const { id } = await mother.post('/students/asha/requests', DRAFT);
  const [mothers, pupils] = await Promise.all([mother, await sessionOf('pupil')].map(followEvents));
  await school.post(`/school/requests/${id}/messages`, { body: 'Very well.' });
  expect(await mothers!()).toEqual([
    changed('asha'),
    { kind: 'reply', studentId: 'asha', itemId: id },
  ]);
  await school.post(`/school/requests/${id}/close`);
  expect(await mothers!()).toEqual([changed('asha')]);
  expect(await pupils!()).toEqual([]);
});
