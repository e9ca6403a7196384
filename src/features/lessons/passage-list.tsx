import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { DRAG_DELAY_MS, PassageCard } from './passage-card';
import { PassageOptionsSheet } from './passage-options-sheet';
import { useDeletePassage, useRestorePassage } from '../../data/lessons/lesson-deletion-queries';
import { useLessonChange } from '../../data/lessons/lesson-queries';
import type { PassageWithPreview } from '../../data/lessons/lesson-text-store';
import { movePassage, type PassagePosition } from '../../data/lessons/passage-store';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { formatCount } from '../../domain/count-format';
import { reorderPassages, type Lesson } from '../../domain/lessons/lesson';
import { formatRangeReference } from '../../domain/reference-format';
import { EmptyState } from '../../ui/empty-state';
import { useContentPadding } from '../../ui/screen-scroll-view';
import { ScreenTitle } from '../../ui/screen-title';
import { useUndoToast } from '../../ui/use-undo-toast';

/** The list's pan starts just after the handle's long press, so it never competes with scrolling or the back swipe. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

export function PassageList({ lesson }: { lesson: Lesson<PassageWithPreview> }): ReactElement {
  const lessonId = lesson.id;
  const movement = useLessonChange(movePassage);
  const deletePassage = useExclusiveMutate(useDeletePassage(lessonId));
  const { mutateAsync: restorePassage } = useRestorePassage(lessonId);
  const showUndoToast = useUndoToast();
  const contentPadding = useContentPadding();
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const [selection, setSelection] = useState<PassagePosition | null>(null);

  // A dropped card stays at its new index while the move is being stored.
  const pendingMove = movement.isPending ? movement.variables.value : null;
  const passages = pendingMove
    ? reorderPassages(lesson.passages, pendingMove.passage.id, pendingMove.index)
    : lesson.passages;

  function moveToPosition(position: PassagePosition): void {
    setSelection(null);
    movement.mutate({ lessonId, value: position });
  }

  function removeWithUndo(position: PassagePosition): void {
    setSelection(null);
    deletePassage(position, {
      onSuccess: (deletedPassage) =>
        showUndoToast({
          message: `Removed ${formatRangeReference(position.passage)}`,
          failureSummary: 'Couldn’t restore the passage.',
          onUndo: () => restorePassage(deletedPassage),
        }),
    });
  }

  return (
    <>
      <ReorderableList
        data={passages}
        keyExtractor={(passage) => passage.id}
        renderItem={({ item: passage, index }) => (
          <PassageCard lessonId={lessonId} passage={passage} onOptionsPress={() => setSelection({ passage, index })} />
        )}
        onReorder={({ from, to }) => {
          const passage = passages[from];
          if (passage) moveToPosition({ passage, index: to });
        }}
        panGesture={panGesture}
        initialNumToRender={5}
        ListHeaderComponent={
          <ScreenTitle overline={`Lesson · ${formatCount(passages.length, 'passage')}`} title={lesson.title} />
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListPlus}
            title="No passages yet"
            message="Type references with Add passage, or add verses as you search, read or explore a topic."
          />
        }
        contentContainerStyle={[contentPadding, styles.content]}
      />
      {selection && (
        <PassageOptionsSheet
          {...selection}
          passageCount={passages.length}
          onMove={(index) => moveToPosition({ ...selection, index })}
          onRemove={() => removeWithUndo(selection)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
