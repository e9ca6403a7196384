import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHandout } from '../../data/lessons/lesson-text-store';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { formatCount } from '../../domain/count-format';
import { buildHandoutFileName } from '../../domain/lessons/handout-file-name';
import { formatHandoutHtml } from '../../domain/lessons/handout-html';
import { formatHandoutText } from '../../domain/lessons/handout-text';
import type { Lesson } from '../../domain/lessons/lesson';
import { useServices } from '../../services/services-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { ListGroup } from '../../ui/list-group';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';

export function HandoutSheet({ lesson, onClose }: { lesson: Lesson; onClose: () => void }): ReactElement {
  const { database, shareService } = useServices();
  const [includesComments, setIncludesComments] = useState(true);
  const sharing = useMutation({
    mutationFn: async (format: 'pdf' | 'text') => {
      const handout = await getHandout(database, lesson, { includesComments });
      return format === 'pdf'
        ? shareService.sharePdf({ fileName: buildHandoutFileName(lesson.title), html: formatHandoutHtml(handout) })
        : shareService.shareText(formatHandoutText(handout));
    },
    onSuccess: (outcome) => {
      if (outcome === 'completed') onClose();
    },
    meta: { failureSummary: 'Couldn’t share the handout.' },
  });
  const shareHandout = useExclusiveMutate(sharing);

  return (
    <Sheet title="Handout" onClose={onClose}>
      <View style={styles.content}>
        <AppText variant="secondary">
          The full text of {formatCount(lesson.passages.length, 'passage')}. Your private notes are never included.
        </AppText>
        {lesson.passages.some(({ comment }) => comment !== '') && (
          <ListGroup>
            <SwitchRow
              icon={MessageSquareText}
              title="Include comments"
              isOn={includesComments}
              onToggle={setIncludesComments}
            />
          </ListGroup>
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Type}
            label="Share text"
            disabled={sharing.isPending}
            onPress={() => shareHandout('text')}
          />
          <Button icon={FileText} label="Share PDF" disabled={sharing.isPending} onPress={() => shareHandout('pdf')} />
        </ButtonRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
});
