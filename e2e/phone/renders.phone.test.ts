import { entry, TODAY } from '../support/school';
import { phoneForAllTests } from './phone';
import { rendersOf } from './renders';

const ROWS = ['HomeworkLine', 'HomeworkNote', 'HomeworkRow'];
const COUNTS = ['DayChip', 'HomeworkButton', 'HomeworkTile', 'ToDoLabel', 'WorkLeft'];

const phone = phoneForAllTests();

beforeAll(async () => {
  await phone.signIn();
  // A child's very first tick also regroups the list, which then tells of work left unticked.
  await phone.press('checkbox', /Label the diagram/);
});

test.each([`/diary/${TODAY}`, '/homework', '/homework?who=everyone'])(
  'a tick in %s renders only its row and the counts',
  async (path) => {
    phone.open(path);
    const renders = await rendersOf(() => phone.press('checkbox', /Exercise 4\.2/));
    const causes = new Set(renders.map(({ startedBy }) => startedBy));
    expect([...causes].filter((name) => ![...ROWS, ...COUNTS].includes(name))).toEqual([]);
    const boxes = renders.filter(({ name }) => name === 'TickBox');
    expect([...new Set(boxes.map(({ props }) => props.homework.text))]).toEqual(['Exercise 4.2']);
  },
);

test('a day turn draws one new page, and no more in a full year', async () => {
  const turn = async () => {
    phone.open(`/diary/${TODAY}`);
    const renders = await rendersOf(() => phone.press('button', 'Next day'));
    return renders.map(({ name }) => name);
  };
  const inAnEmptyYear = await turn();
  expect(inAnEmptyYear.filter((name) => name === 'DayPage')).toHaveLength(1);

  const entries = Array.from({ length: 2000 }, (_, i) =>
    entry(`e${i}`, 'asha-1-1', '2026-09-07', 'Revision'),
  );
  await phone.loadRecords({ entries });
  await phone.until(() => expect([...phone.device.storage].join().includes('Revision')).toBe(true));
  expect(await turn()).toEqual(inAnEmptyYear);
});
