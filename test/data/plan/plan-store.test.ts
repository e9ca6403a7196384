import { openNodeDatabase } from '../../../scripts/node-database';
import {
  deletePlanProgress,
  getPlanProgress,
  markPassageDone,
  markPassageUnread,
} from '../../../src/data/plan/plan-store';

const FIRST_PASSAGE = { day: 1, passageIndex: 0 };
const SECOND_PASSAGE = { day: 1, passageIndex: 1 };
const JANUARY_9 = new Date('2027-01-09T23:30:00').getTime();
const JANUARY_12 = new Date('2027-01-12T08:00:00').getTime();

describe('plan store', () => {
  it('stores a passage that is marked done', async () => {
    const database = await openNodeDatabase();

    await markPassageDone(database, FIRST_PASSAGE, JANUARY_9);

    expect(await getPlanProgress(database)).toEqual({ startDate: '2027-01-09', donePassages: [FIRST_PASSAGE] });
  });

  it('keeps the first timestamp when a passage is marked done twice', async () => {
    const database = await openNodeDatabase();
    await markPassageDone(database, FIRST_PASSAGE, JANUARY_9);

    await markPassageDone(database, FIRST_PASSAGE, JANUARY_12);

    expect(await database.selectRows('SELECT done_at FROM plan_progress')).toEqual([{ done_at: JANUARY_9 }]);
  });

  it('stores the start date once', async () => {
    const database = await openNodeDatabase();
    await markPassageDone(database, FIRST_PASSAGE, JANUARY_9);

    await markPassageDone(database, SECOND_PASSAGE, JANUARY_12);

    expect((await getPlanProgress(database)).startDate).toBe('2027-01-09');
  });

  it('marks only the given passage unread', async () => {
    const database = await openNodeDatabase();
    await markPassageDone(database, FIRST_PASSAGE, JANUARY_9);
    await markPassageDone(database, SECOND_PASSAGE, JANUARY_9);

    await markPassageUnread(database, FIRST_PASSAGE);

    expect((await getPlanProgress(database)).donePassages).toEqual([SECOND_PASSAGE]);
  });

  it('deletes the passages and the start date', async () => {
    const database = await openNodeDatabase();
    await markPassageDone(database, FIRST_PASSAGE, JANUARY_9);

    await deletePlanProgress(database);

    expect(await getPlanProgress(database)).toEqual({ startDate: null, donePassages: [] });
  });
});
