import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import type { TextEditor } from '../notes';

export function SaveStatus({ editor }: { editor: TextEditor }): ReactElement | null {
  const label = getStatusLabel(editor);
  if (label === null) return null;
  return (
    <View style={styles.status}>
      {label === 'Saved' && <Icon icon={Check} color="accent" size={15} />}
      <AppText variant="caption" color={label === 'Not saved' ? 'danger' : 'textMuted'} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

function getStatusLabel(editor: TextEditor): 'Saved' | 'Saving…' | 'Not saved' | null {
  if (editor.hasUnsavedText) {
    return editor.failureMessage !== null || editor.lengthStatus.isOverLimit ? 'Not saved' : 'Saving…';
  }
  return editor.savedText === '' || editor.isCleared ? null : 'Saved';
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
