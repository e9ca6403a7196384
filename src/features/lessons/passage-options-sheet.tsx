import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PassagePosition } from '../../data/lessons/passage-store';
import { formatRangeReference } from '../../domain/reference-format';
import { AppText } from '../../ui/app-text';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

interface PassageOptionsSheetProps extends PassagePosition {
  passageCount: number;
  onMove: (index: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PassageOptionsSheet({
  passage,
  index,
  passageCount,
  onMove,
  onRemove,
  onClose,
}: PassageOptionsSheetProps): ReactElement {
  return (
    <Sheet title={formatRangeReference(passage)} onClose={onClose}>
      <ListGroup>
        {index > 0 && <ListRow icon={ArrowUp} title="Move up" trailing={null} onPress={() => onMove(index - 1)} />}
        {index < passageCount - 1 && (
          <ListRow icon={ArrowDown} title="Move down" trailing={null} onPress={() => onMove(index + 1)} />
        )}
        <ListRow icon={Trash} title="Remove from lesson" isDestructive trailing={null} onPress={onRemove} />
      </ListGroup>
      {passageCount > 1 && (
        <AppText variant="caption" style={styles.hint}>
          You can also hold the dots on a passage and drag it.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 12, textAlign: 'center' },
});
