import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatRangeReference } from '../../domain/reference-format';
import { buildRangePath } from '../../domain/routes';
import type { PassagePreview } from '../../domain/topics/passage-preview';
import { decodeVerseId } from '../../domain/verse-id';
import { AppText } from '../../ui/app-text';
import { Divider } from '../../ui/divider';
import { createStylesHook } from '../../ui/theme';
import { FONTS, MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { VerseSpans } from '../../ui/verse-spans';

/** A passage that opens the Reader. */
export function PassageRow({ passage: { range, verses, isTruncated } }: { passage: PassagePreview }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Divider />
      <Touchable onPress={() => router.push(buildRangePath(range))} style={styles.passage}>
        <AppText variant="reference" style={styles.reference}>
          {formatRangeReference(range)}
        </AppText>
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
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  passage: { gap: 4, paddingVertical: 14 },
  reference: { marginRight: MIN_TOUCH_SIZE },
  verseNumber: { fontFamily: FONTS.sansSemiBold, fontSize: 12, color: colors.verseNumber },
}));
