import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { buildCommentPath } from './lesson-routes';
import { getStoredDraft } from '../../data/drafts/draft-store';
import { useStoredValue } from '../../data/stored-value';
import type { LessonPassage } from '../../domain/lessons/lesson';
import { resolveDraftText } from '../../domain/notes/draft';
import { buildCommentDraftKey } from '../../domain/notes/draft-key';
import { formatRangeReference } from '../../domain/reference-format';
import { AppText } from '../../ui/app-text';
import { TextButton } from '../../ui/text-button';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Opens the comment editor. It labels a draft, because the handout contains only the saved comment. */
export function PassageComment({ lessonId, passage }: { lessonId: string; passage: LessonPassage }): ReactElement {
  const styles = useStyles();
  const draft = useStoredValue(getStoredDraft(buildCommentDraftKey(lessonId, passage)));
  const text = resolveDraftText(draft, passage.comment);

  function openEditor(): void {
    router.navigate(buildCommentPath(lessonId, passage.id));
  }

  if (text === '') {
    return (
      <TextButton
        label="Add a comment"
        aria-label={`Add a comment on ${formatRangeReference(passage)}`}
        onPress={openEditor}
        style={styles.addButton}
      />
    );
  }
  return (
    <Touchable accessibilityHint="Edits the comment" onPress={openEditor} style={styles.comment}>
      {text !== passage.comment && <AppText variant="sectionLabel">Unsaved draft</AppText>}
      <AppText numberOfLines={8} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  addButton: { alignSelf: 'flex-start', marginBottom: -12 },
  comment: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 4,
    marginTop: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
  text: { fontSize: 14, lineHeight: 20 },
}));
