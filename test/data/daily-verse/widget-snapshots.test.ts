import { openNodeDatabase } from '../../../scripts/node-database';
import { listWidgetSnapshots } from '../../../src/data/daily-verse/widget-snapshots';

describe('listWidgetSnapshots', () => {
  it('begins with the verse of the start date', async () => {
    const [snapshot] = await listWidgetSnapshots(await openNodeDatabase(), '2027-01-09');

    expect(snapshot).toEqual({
      date: '2027-01-09',
      reference: 'Isaiah 26:3',
      teaser: 'Thou wilt keep him in perfect peace, whose mind is stayed on thee; because he…',
      fullText: 'Thou wilt keep him in perfect peace, whose mind is stayed on thee; because he trusteth in thee.',
      verseId: 23_026_003,
    });
  });

  it('returns 30 snapshots', async () => {
    expect(await listWidgetSnapshots(await openNodeDatabase(), '2027-01-09')).toHaveLength(30);
  });

  it('continues into the next year', async () => {
    const snapshots = await listWidgetSnapshots(await openNodeDatabase(), '2027-12-04');

    expect(snapshots.at(-1)).toMatchObject({ date: '2028-01-02', reference: 'Genesis 1:1' });
  });
});
