import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRangeReference } from '../../domain/reference-format';
import { buildRangePath } from '../../domain/routes';
import type { PassagePreview } from '../../domain/topics/passage-preview';
import { AppText } from '../../ui/app-text';
import { Divider } from '../../ui/divider';
import { PassagePreviewText } from '../../ui/passage-preview-text';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { AddToLessonButton } from '../lessons';

/** A passage that opens the Reader and can be added to a lesson. */
export function PassageRow({ passage }: { passage: PassagePreview }): ReactElement {
  return (
    <View>
      <Divider />
      <Touchable onPress={() => router.push(buildRangePath(passage.range))} style={styles.passage}>
        <AppText variant="reference" style={styles.reference}>
          {formatRangeReference(passage.range)}
        </AppText>
        <PassagePreviewText passage={passage} />
      </Touchable>
      <AddToLessonButton ranges={[passage.range]} style={styles.lessonButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: 4, paddingVertical: 14 },
  reference: { marginRight: MIN_TOUCH_SIZE },
  lessonButton: { position: 'absolute', top: 2, right: 0, alignItems: 'flex-end' },
});
