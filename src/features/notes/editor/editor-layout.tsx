import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorBanner } from './editor-banner';
import { LeaveGuard } from './leave-guard';
import { PassageQuote, type PassageQuoteProps } from './passage-quote';
import type { TextEditor } from './use-text-editor';
import { formatNumber } from '../../../domain/count-format';
import { AppText } from '../../../ui/app-text';
import { AppTextInput } from '../../../ui/app-text-input';
import { BottomBar } from '../../../ui/bottom-bar';
import { Card } from '../../../ui/card';
import { KeyboardSafeView } from '../../../ui/keyboard-safe-view';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { SCREEN_MARGIN } from '../../../ui/tokens';

export interface EditorLayoutProps extends PassageQuoteProps {
  title: string;
  placeholder: string;
  headerTrailing?: ReactNode;
}

/** A full screen with a quoted passage above a multiline field. `children` are the buttons of its bottom bar. */
export function EditorLayout({
  editor,
  title,
  placeholder,
  headerTrailing,
  reference,
  passage,
  children,
}: PropsWithChildren<EditorLayoutProps & { editor: TextEditor }>): ReactElement {
  const { itemName, savedText, draft, lengthStatus, hasUnsavedText, isClosing } = editor;
  return (
    <Screen>
      <ScreenHeader title={title} trailing={headerTrailing} />
      <KeyboardSafeView>
        <View style={styles.body}>
          <PassageQuote reference={reference} passage={passage} />
          <Card style={styles.field}>
            {/* The field has no maxLength, which would truncate a paste with no message. */}
            <AppTextInput
              multiline
              aria-label={`Your ${itemName}`}
              placeholder={placeholder}
              autoFocus={savedText === ''}
              value={draft.text}
              onChangeText={draft.setText}
              style={styles.input}
            />
            {lengthStatus.isNearLimit && (
              <AppText
                variant="caption"
                color={lengthStatus.isOverLimit ? 'danger' : 'textMuted'}
                style={styles.counter}
              >
                {formatNumber(lengthStatus.characterCount)} / {formatNumber(lengthStatus.limit)}
              </AppText>
            )}
          </Card>
          <EditorBanner editor={editor} />
        </View>
        <BottomBar>{children}</BottomBar>
      </KeyboardSafeView>
      {draft.hasWriteFailed && hasUnsavedText && !isClosing && <LeaveGuard itemName={itemName} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 14, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minHeight: 64, padding: 0, overflow: 'hidden' },
  input: { flex: 1, minHeight: 0, padding: 16, lineHeight: 25 },
  counter: { alignSelf: 'flex-end', paddingHorizontal: 16, paddingVertical: 6, fontVariant: ['tabular-nums'] },
});
