import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatTranslationReference,
  listChapterRequests,
  type TranslationPassage,
} from '../../domain/translation-passage';
import { formatTranslationLabel } from '../../domain/verse';
import { decodeVerseId } from '../../domain/verse-id';
import { getTranslationVerseId } from '../../domain/versification';
import { AppText } from '../../ui/app-text';
import { FONTS } from '../../ui/tokens';
import { VerseSpans } from '../../ui/verse-spans';

interface PassageTextProps {
  passage: TranslationPassage;
  /** The selected bundled verse ids, including any that the translation omits. */
  verseIds: readonly number[];
}

/** The verses of a passage, with a remark where the translation omits or renumbers any. */
export function PassageText({ passage: { translationId, verses }, verseIds }: PassageTextProps): ReactElement {
  const label = formatTranslationLabel(translationId);
  const presentVerseIds = verses.map(({ id }) => id);
  const omittedVerseIds = verseIds.filter((id) => !presentVerseIds.includes(id));
  const renumberedVerseIds = presentVerseIds.filter((id) => getTranslationVerseId(translationId, id) !== id);
  const spansChapters = listChapterRequests(translationId, verseIds).length > 1;

  function formatVerseNumber(verseId: number): string {
    const { chapter, verse } = decodeVerseId(getTranslationVerseId(translationId, verseId));
    return spansChapters ? `${chapter}:${verse}` : `${verse}`;
  }

  return (
    <View style={styles.passage}>
      {verses.map((verse) => (
        <AppText key={verse.id} variant="verse" selectable>
          {verseIds.length > 1 && (
            <AppText variant="verse" color="verseNumber" style={styles.verseNumber}>
              {`${formatVerseNumber(verse.id)}  `}
            </AppText>
          )}
          <VerseSpans verse={verse} />
        </AppText>
      ))}
      {omittedVerseIds.length > 0 && (
        <AppText variant="secondary">
          The {label} leaves out {formatTranslationReference(translationId, omittedVerseIds)}.
        </AppText>
      )}
      {renumberedVerseIds.length > 0 && (
        <AppText variant="secondary">
          Numbered differently in the {label}: {formatTranslationReference(translationId, renumberedVerseIds)}.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: 8 },
  verseNumber: { fontFamily: FONTS.serifSemiBold, fontSize: 14 },
});
