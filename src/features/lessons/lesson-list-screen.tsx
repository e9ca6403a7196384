import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { buildLessonPath } from './lesson-routes';
import { LessonTitleDialog } from './lesson-title-dialog';
import { useCreateLesson, useLessonSummaries } from '../../data/lessons/lesson-queries';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { formatCount } from '../../domain/count-format';
import { formatRelativeDate } from '../../domain/local-date';
import { useCurrentDate } from '../../services/use-current-date';
import { BottomBar } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useContentPadding } from '../../ui/screen-scroll-view';

export function LessonListScreen(): ReactElement {
  const { data: lessons } = useLessonSummaries();
  const creation = useCreateLesson();
  const createLesson = useExclusiveMutate(creation);
  const currentDate = useCurrentDate();
  const contentPadding = useContentPadding();
  const [isCreating, setIsCreating] = useState(false);

  function openNewLesson(lessonId: string): void {
    setIsCreating(false);
    router.navigate(buildLessonPath(lessonId));
  }

  const newLessonButton = <Button icon={Plus} label="New lesson" onPress={() => setIsCreating(true)} />;
  return (
    <Screen>
      <ScreenHeader title="Lessons" />
      {lessons?.length === 0 && (
        <EmptyState
          icon={ListOrdered}
          title="No lessons yet"
          message="Gather passages in order, add your comments, and share them as a handout."
        >
          {newLessonButton}
        </EmptyState>
      )}
      {lessons && lessons.length > 0 && (
        <>
          <FlashList
            data={lessons}
            keyExtractor={(lesson) => lesson.id}
            renderItem={({ item: { id, title, passageCount, updatedAt } }) => (
              <Card style={styles.card}>
                <ListRow
                  title={title}
                  titleVariant="serifRow"
                  subtitle={`${formatCount(passageCount, 'passage')} · ${formatRelativeDate(updatedAt, currentDate)}`}
                  onPress={() => router.navigate(buildLessonPath(id))}
                  style={styles.row}
                />
              </Card>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentPadding}
          />
          <BottomBar>{newLessonButton}</BottomBar>
        </>
      )}
      {isCreating && (
        <LessonTitleDialog
          heading="New lesson"
          submitLabel="Create"
          isSaving={creation.isPending}
          onSubmit={(title) => createLesson({ title, ranges: [] }, { onSuccess: openNewLesson })}
          onCancel={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12, padding: 0 },
  row: { paddingVertical: 16 },
});
