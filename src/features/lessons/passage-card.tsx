import { router } from 'expo-router';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { PassageComment } from './passage-comment';
import type { PassageWithPreview } from '../../data/lessons/lesson-text-store';
import { formatRangeReference } from '../../domain/reference-format';
import { buildRangePath } from '../../domain/routes';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { PassagePreviewText } from '../../ui/passage-preview-text';
import { Touchable } from '../../ui/touchable';

export const DRAG_DELAY_MS = 250;

interface PassageCardProps {
  lessonId: string;
  passage: PassageWithPreview;
  onOptionsPress: () => void;
}

/** A tap on the handle opens the options, which can also move the passage. A long press on it starts a drag. */
export function PassageCard({ lessonId, passage, onOptionsPress }: PassageCardProps): ReactElement {
  const startDrag = useReorderableDrag();
  const reference = formatRangeReference(passage);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.navigate(buildRangePath(passage))} style={styles.passage}>
        <AppText variant="reference" style={styles.reference}>
          {reference}
        </AppText>
        <PassagePreviewText passage={passage.preview} />
      </Touchable>
      <PassageComment lessonId={lessonId} passage={passage} />
      <IconButton
        icon={GripHorizontal}
        color="textMuted"
        label={`Move or remove ${reference}`}
        onPress={onOptionsPress}
        onLongPress={startDrag}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.handle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  passage: { gap: 4 },
  reference: { marginRight: 32 },
  handle: { position: 'absolute', top: 4, right: 4 },
});
