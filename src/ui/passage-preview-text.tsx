import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from './app-text';
import { createStylesHook } from './theme';
import { FONTS } from './tokens';
import { VerseSpans } from './verse-spans';
import { OMITTED_VERSE_EXPLANATION } from '../domain/omitted-verses';
import type { PassagePreview } from '../domain/passage-preview';
import { decodeVerseId } from '../domain/verse-id';

export function PassagePreviewText({ passage: { verses, isTruncated } }: { passage: PassagePreview }): ReactElement {
  const styles = useStyles();
  if (verses.length === 0) return <AppText variant="secondary">{OMITTED_VERSE_EXPLANATION}</AppText>;
  return (
    <>
      <AppText variant="verse">
        {verses.map((verse, index) => (
          <Fragment key={verse.id}>
            {index > 0 && <Text style={styles.verseNumber}>{`  ${decodeVerseId(verse.id).verse}\u00A0`}</Text>}
            <VerseSpans verse={verse} />
          </Fragment>
        ))}
      </AppText>
      {isTruncated && (
        <AppText variant="control" color="textMuted">
          Read the whole passage…
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  verseNumber: { fontFamily: FONTS.serifSemiBold, fontSize: 13, color: colors.verseNumber },
}));
