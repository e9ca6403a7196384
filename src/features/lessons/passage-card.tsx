import { router } from 'expo-router';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { PassageWithPreview } from '../../data/lessons/lesson-text-store';
import { formatRangeReference } from '../../domain/reference-format';
import { buildRangePath } from '../../domain/routes';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { PassagePreviewText } from '../../ui/passage-preview-text';
import { TextButton } from '../../ui/text-button';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export const DRAG_DELAY_MS = 250;

interface PassageCardProps {
  passage: PassageWithPreview;
  onOptionsPress: () => void;
  onCommentPress: () => void;
}

/** A tap on the handle opens the options, which can also move the passage. A long press on it starts a drag. */
export function PassageCard({ passage, onOptionsPress, onCommentPress }: PassageCardProps): ReactElement {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const reference = formatRangeReference(passage);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(buildRangePath(passage))} style={styles.passage}>
        <AppText variant="reference" style={styles.reference}>
          {reference}
        </AppText>
        <PassagePreviewText passage={passage.preview} />
      </Touchable>
      {passage.comment === '' ? (
        <TextButton
          label="Add a comment"
          aria-label={`Add a comment on ${reference}`}
          onPress={onCommentPress}
          style={styles.addComment}
        />
      ) : (
        <Touchable accessibilityHint="Edits the comment" onPress={onCommentPress} style={styles.comment}>
          <AppText numberOfLines={8} style={styles.commentText}>
            {passage.comment}
          </AppText>
        </Touchable>
      )}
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

const useStyles = createStylesHook((colors) => ({
  card: { marginBottom: 12 },
  passage: { gap: 4 },
  reference: { marginRight: 32 },
  handle: { position: 'absolute', top: 4, right: 4 },
  addComment: { alignSelf: 'flex-start', marginBottom: -12 },
  comment: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
  commentText: { fontSize: 14, lineHeight: 20 },
}));
