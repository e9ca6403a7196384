import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { buildLessonPath } from './lesson-routes';
import { LessonTitleDialog } from './lesson-title-dialog';
import { useCreateLesson, useLessonChange, useLessonSummaries } from '../../data/lessons/lesson-queries';
import type { LessonSummary } from '../../data/lessons/lesson-store';
import { appendPassages } from '../../data/lessons/passage-store';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { formatCount } from '../../domain/count-format';
import type { VerseRange } from '../../domain/verse-id';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useShowToast } from '../../ui/toast';

interface AddToLessonSheetProps {
  ranges: readonly VerseRange[];
  onClose: () => void;
}

/** Adds `ranges` to a chosen lesson or a new one. With no lesson to choose, it asks for a title at once. */
export function AddToLessonSheet({ ranges, onClose }: AddToLessonSheetProps): ReactElement | null {
  const { data: lessons } = useLessonSummaries();
  const creation = useCreateLesson();
  const createLesson = useExclusiveMutate(creation);
  const addRanges = useExclusiveMutate(useLessonChange(appendPassages));
  const showToast = useShowToast();
  const [isCreating, setIsCreating] = useState(false);

  function closeWithMessage(lessonId: string, message: string): void {
    onClose();
    showToast({ message, action: { label: 'Open', onPress: () => router.navigate(buildLessonPath(lessonId)) } });
  }

  function addToNewLesson(title: string): void {
    setIsCreating(true);
    createLesson({ title, ranges }, { onSuccess: (lessonId) => closeWithMessage(lessonId, `Added to “${title}”`) });
  }

  function addToLesson({ id, title }: LessonSummary): void {
    addRanges(
      { lessonId: id, value: ranges },
      {
        onSuccess: (addedCount) =>
          closeWithMessage(id, addedCount > 0 ? `Added to “${title}”` : `Already in “${title}”`),
      },
    );
  }

  if (!lessons) return null;
  if (isCreating || lessons.length === 0) {
    return (
      <LessonTitleDialog
        heading="New lesson"
        submitLabel="Create"
        isSaving={creation.isPending}
        onSubmit={addToNewLesson}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title="Add to a lesson" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Plus}
          title="New lesson"
          titleVariant="button"
          trailing={null}
          onPress={() => setIsCreating(true)}
        />
        {lessons.map((lesson) => (
          <ListRow
            key={lesson.id}
            icon={ListOrdered}
            title={lesson.title}
            subtitle={formatCount(lesson.passageCount, 'passage')}
            trailing={null}
            onPress={() => addToLesson(lesson)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
