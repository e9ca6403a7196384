import type { WidgetSnapshot } from '../../../src/domain/widget-snapshot';

export const WIDGET_SNAPSHOTS: WidgetSnapshot[] = [
  {
    date: '2027-01-09',
    reference: 'Psalm 23:1',
    teaser: 'Jehovah is my…',
    fullText: 'Jehovah is my shepherd; I shall not want.',
    verseId: 19_023_001,
  },
  {
    date: '2027-01-10',
    reference: '1 John 4:19',
    teaser: 'We love, because…',
    fullText: 'We love, because he first loved us.',
    verseId: 62_004_019,
  },
];
