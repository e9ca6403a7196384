import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { match } from 'ts-pattern';

import { DownloadIndicator } from './download-indicator';
import { FetchFailureBanner } from './fetch-failure-banner';
import { PassageText } from './passage-text';
import { useOnlineChapters } from '../../data/translations/use-online-chapters';
import { extractPassage, listChapterRequests } from '../../domain/translation-passage';
import { formatTranslationLabel } from '../../domain/verse';

interface OnlinePassageProps {
  translationId: string;
  verseIds: readonly number[];
}

export function OnlinePassage({ translationId, verseIds }: OnlinePassageProps): ReactElement | null {
  const onlineChapters = useOnlineChapters(listChapterRequests(translationId, verseIds));
  const resourceName = `the ${formatTranslationLabel(translationId)}`;
  return match(onlineChapters)
    .with({ status: 'reading-cache' }, () => null)
    .with({ status: 'downloading' }, () => (
      <DownloadIndicator label={`Loading ${resourceName}`} style={styles.indicator} />
    ))
    .with({ status: 'failed' }, (failedFetch) => (
      <FetchFailureBanner failedFetch={failedFetch} resourceName={resourceName} />
    ))
    .with({ status: 'loaded' }, ({ data: chapters }) => (
      <PassageText passage={extractPassage(translationId, verseIds, chapters)} verseIds={verseIds} />
    ))
    .exhaustive();
}

const styles = StyleSheet.create({
  indicator: { minHeight: 52 },
});
