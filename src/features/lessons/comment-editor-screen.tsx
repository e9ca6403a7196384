import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonFallback } from './lesson-fallback';
import { lessonParametersSchema } from './lesson-routes';
import { useLesson, useLessonChange } from '../../data/lessons/lesson-queries';
import { restorePassageComment, updatePassageComment } from '../../data/lessons/passage-store';
import { buildCommentDraftKey } from '../../domain/notes/draft-key';
import { MAX_NOTE_LENGTH } from '../../domain/notes/note';
import { formatRangeReference } from '../../domain/reference-format';
import { joinStyledTexts, type StyledText } from '../../domain/text-segments';
import { PassageEditor } from '../notes';

const ELLIPSIS: StyledText = { text: '…', italicRanges: [] };

export function CommentEditorScreen(): ReactElement {
  const { lessonId, passageId } = lessonParametersSchema.parse(useLocalSearchParams());
  const { data: lesson, isPending } = useLesson(lessonId);
  const { mutateAsync: saveComment } = useLessonChange(updatePassageComment, { failureSummary: null });
  const { mutateAsync: restoreComment } = useLessonChange(restorePassageComment, { failureSummary: null });

  const passage = lesson?.passages.find(({ id }) => id === passageId);
  if (!passage) return <LessonFallback isPending={isPending} />;

  const { verses, isTruncated } = passage.preview;
  const quotedTexts = isTruncated ? [...verses, ELLIPSIS] : verses;
  return (
    <PassageEditor
      key={passageId}
      title="Lesson comment"
      reference={formatRangeReference(passage)}
      passage={verses.length > 0 ? joinStyledTexts(quotedTexts) : null}
      placeholder="A question to ask, or a point to make"
      itemName="comment"
      draftKey={buildCommentDraftKey(lessonId, passage)}
      savedText={passage.comment}
      maxLength={MAX_NOTE_LENGTH}
      onSave={(comment) => saveComment({ lessonId, value: { id: passageId, comment } })}
      onRestore={() => restoreComment({ lessonId, value: passage })}
    />
  );
}
