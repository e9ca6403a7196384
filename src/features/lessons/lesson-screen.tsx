import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { HandoutSheet } from './handout-sheet';
import { LessonFallback } from './lesson-fallback';
import { buildAddPassagesPath, lessonParametersSchema } from './lesson-routes';
import { LessonTitleDialog } from './lesson-title-dialog';
import { PassageList } from './passage-list';
import { useDeleteLesson, useRestoreLesson } from '../../data/lessons/lesson-deletion-queries';
import { useLesson, useLessonChange } from '../../data/lessons/lesson-queries';
import { updateLessonTitle } from '../../data/lessons/lesson-store';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import type { Lesson } from '../../domain/lessons/lesson';
import { BottomBar } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { useNarrowLayout } from '../../ui/use-narrow-layout';
import { useNavigateBack } from '../../ui/use-navigate-back';
import { useUndoToast } from '../../ui/use-undo-toast';

/** In a narrower bar, the buttons fit side by side only without their icons. */
const MIN_ICON_BAR_WIDTH = 350;

export function LessonScreen(): ReactElement {
  const { lessonId } = lessonParametersSchema.parse(useLocalSearchParams());
  const { data: lesson, isPending } = useLesson(lessonId);
  const renaming = useLessonChange(updateLessonTitle);
  const deletion = useDeleteLesson();
  const deleteLesson = useExclusiveMutate(deletion);
  const { mutateAsync: restoreLesson } = useRestoreLesson();
  const navigateBack = useNavigateBack();
  const showUndoToast = useUndoToast();
  const { isNarrow, onLayout } = useNarrowLayout(MIN_ICON_BAR_WIDTH);
  const [openOverlay, setOpenOverlay] = useState<'options' | 'rename' | 'handout' | null>(null);

  function closeOverlay(): void {
    setOpenOverlay(null);
  }

  function deleteWithUndo(currentLesson: Lesson): void {
    closeOverlay();
    deleteLesson(currentLesson, {
      onSuccess: (deletedLesson) => {
        navigateBack();
        showUndoToast({
          message: `Deleted “${currentLesson.title}”`,
          failureSummary: 'Couldn’t restore the lesson.',
          onUndo: () => restoreLesson(deletedLesson),
        });
      },
    });
  }

  if (!lesson) return <LessonFallback isPending={isPending || !deletion.isIdle} />;
  return (
    <Screen>
      <ScreenHeader
        trailing={<IconButton icon={Ellipsis} label="Lesson options" onPress={() => setOpenOverlay('options')} />}
      />
      <PassageList lesson={lesson} />
      <View onLayout={onLayout}>
        <BottomBar>
          <Button
            variant="secondary"
            icon={isNarrow ? undefined : Plus}
            label="Add passage"
            onPress={() => router.navigate(buildAddPassagesPath(lessonId))}
          />
          <Button
            icon={isNarrow ? undefined : Share}
            label="Handout"
            disabled={lesson.passages.length === 0}
            onPress={() => setOpenOverlay('handout')}
          />
        </BottomBar>
      </View>
      {openOverlay === 'options' && (
        <Sheet title={lesson.title} onClose={closeOverlay}>
          <ListGroup>
            <ListRow icon={PenLine} title="Rename" trailing={null} onPress={() => setOpenOverlay('rename')} />
            <ListRow
              icon={Trash}
              title="Delete lesson"
              isDestructive
              trailing={null}
              onPress={() => deleteWithUndo(lesson)}
            />
          </ListGroup>
        </Sheet>
      )}
      {openOverlay === 'rename' && (
        <LessonTitleDialog
          heading="Rename lesson"
          submitLabel="Save"
          initialTitle={lesson.title}
          isSaving={renaming.isPending}
          onSubmit={(title) => renaming.mutate({ lessonId, value: title }, { onSuccess: closeOverlay })}
          onCancel={closeOverlay}
        />
      )}
      {openOverlay === 'handout' && <HandoutSheet lesson={lesson} onClose={closeOverlay} />}
    </Screen>
  );
}
