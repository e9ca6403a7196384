import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUNDLED_TRANSLATION } from './bundled-translation';
import { OnlinePassage } from './online-passage';
import { OnlineTranslationsNotice } from './online-translations-notice';
import { PassageCard } from './passage-card';
import { PassageText } from './passage-text';
import { useOnlineTranslations, type OnlineTranslations } from '../../data/translations/use-online-translations';
import { useSelectedTranslationId } from '../../data/translations/use-selected-translation-id';
import { useStoredPassage } from '../../data/translations/use-stored-passage';
import { listChapterRequests } from '../../domain/translation-passage';
import { verseIdListParameterSchema } from '../../domain/verse-id-schema';
import { AppText } from '../../ui/app-text';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';

/** A selection in the Reader spans at most two bundled chapters. The limit bounds the requests that a link causes. */
const MAX_CHAPTER_COUNT = 2;

const selectionParameterSchema = verseIdListParameterSchema.refine(
  (verseIds) => listChapterRequests(BUNDLED_TRANSLATION.id, verseIds).length <= MAX_CHAPTER_COUNT,
);

export function CompareScreen(): ReactElement {
  const { data: verseIds } = selectionParameterSchema.safeParse(useLocalSearchParams().verseIds);
  if (!verseIds) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title="Compare translations" />
      <Comparison verseIds={verseIds} />
    </Screen>
  );
}

function Comparison({ verseIds }: { verseIds: readonly number[] }): ReactElement | null {
  const { data: bundledPassage } = useStoredPassage(BUNDLED_TRANSLATION.id, verseIds);
  const onlineTranslations = useOnlineTranslations();
  const selectedTranslationId = useSelectedTranslationId();
  if (!bundledPassage) return null;

  return (
    <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title" style={styles.title}>
        {bundledPassage.reference}
      </AppText>
      <PassageCard translationId={BUNDLED_TRANSLATION.id} translationName={BUNDLED_TRANSLATION.name}>
        <PassageText passage={bundledPassage} verseIds={verseIds} />
      </PassageCard>
      {listComparedTranslations(onlineTranslations, selectedTranslationId).map(({ id, name }) => (
        <PassageCard key={id} translationId={id} translationName={name}>
          <OnlinePassage translationId={id} verseIds={verseIds} />
        </PassageCard>
      ))}
      <OnlineTranslationsNotice onlineTranslations={onlineTranslations} />
    </ScreenScrollView>
  );
}

/** Without the server's list, the selected translation is still compared, because its chapter can be cached. */
function listComparedTranslations(
  onlineTranslations: OnlineTranslations,
  selectedTranslationId: string,
): { id: string; name?: string }[] {
  if (onlineTranslations.status === 'loaded') return onlineTranslations.data;
  return selectedTranslationId === BUNDLED_TRANSLATION.id ? [] : [{ id: selectedTranslationId }];
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  title: { marginBottom: 4 },
});
