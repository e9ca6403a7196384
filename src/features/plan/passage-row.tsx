import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PassageCheckmark } from './passage-checkmark';
import { useMarkPassageDone, useMarkPassageUnread } from '../../data/plan/plan-queries';
import { formatPassageReference, type PassageKey } from '../../domain/plan/plan-passage';
import { buildPassagePath } from '../../domain/plan/plan-routes';
import { ListRow } from '../../ui/list-row';
import { Touchable } from '../../ui/touchable';

interface PassageRowProps {
  passageKey: PassageKey;
  isDone: boolean;
}

export function PassageRow({ passageKey, isDone }: PassageRowProps): ReactElement {
  const { mutate: markPassageDone } = useMarkPassageDone();
  const { mutate: markPassageUnread } = useMarkPassageUnread();
  const reference = formatPassageReference(passageKey);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={reference}
        aria-checked={isDone}
        onPress={() => (isDone ? markPassageUnread(passageKey) : markPassageDone(passageKey))}
        style={styles.checkbox}
      >
        <PassageCheckmark isDone={isDone} />
      </Touchable>
      <ListRow
        title={reference}
        isFlush
        onPress={() => router.navigate(buildPassagePath(passageKey))}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: 16, paddingRight: 12 },
  link: { flex: 1, paddingRight: 16 },
});
