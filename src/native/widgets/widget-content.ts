import { format } from 'date-fns/format';
import { createURL } from 'expo-linking';

import { parseLocalDate } from '../../domain/local-date';
import { buildDailyVersePath } from '../../domain/routes';
import type { WidgetSnapshot } from '../../domain/widget-snapshot';

/** The text and link that the widgets show on both platforms. */
export interface WidgetContent {
  smallTitle: string;
  mediumTitle: string;
  teaser: string;
  fullText: string;
  footer: string;
  url: string;
}

const TITLE = 'Daily Reflection';
const NO_SNAPSHOT_TEXT = 'Open Scripture Study to see today’s verse.';

export function buildWidgetContent(snapshot: WidgetSnapshot | undefined): WidgetContent {
  if (!snapshot) {
    return {
      smallTitle: TITLE,
      mediumTitle: TITLE,
      teaser: NO_SNAPSHOT_TEXT,
      fullText: NO_SNAPSHOT_TEXT,
      footer: 'Tap to begin',
      url: createURL('/today'),
    };
  }
  return {
    smallTitle: snapshot.reference,
    mediumTitle: `${TITLE} · ${format(parseLocalDate(snapshot.date), 'MMM d')}`,
    teaser: snapshot.teaser,
    fullText: snapshot.fullText,
    footer: snapshot.reference,
    url: createURL(buildDailyVersePath(snapshot.date)),
  };
}
