import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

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
import { MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '../../../ui/tokens';

export interface EditorContent extends PassageQuoteProps {
  title: string;
  placeholder: string;
  headerTrailing?: ReactNode;
}

interface EditorLayoutProps extends EditorContent, PropsWithChildren {
  editor: TextEditor;
  /** Hides the messages about drafts, because autosave replaces each draft at once. */
  isAutosaved?: boolean;
}

/** In a shorter body at font scale 1, the quote and a banner leave the field no whole line. */
const MIN_FULL_BODY_HEIGHT = 130;
const MAX_BODY_FONT_SCALE = 2;

/** A full screen with a quoted passage above a multiline field. `children` are the buttons of its bottom bar. */
export function EditorLayout({
  editor,
  isAutosaved = false,
  title,
  placeholder,
  headerTrailing,
  reference,
  passage,
  children,
}: EditorLayoutProps): ReactElement {
  const { itemName, savedText, draft, lengthStatus, hasUnsavedText, isClosing } = editor;
  const [isBodyShort, setIsBodyShort] = useState(false);
  // The banner reports a failed save, which closes the keyboard, so it must show then at any height.
  const isBannerHidden = useKeyboardState((state) => state.isVisible) && isBodyShort;

  function handleBodyLayout({ nativeEvent }: LayoutChangeEvent): void {
    const fontScale = Math.min(PixelRatio.getFontScale(), MAX_BODY_FONT_SCALE);
    setIsBodyShort(nativeEvent.layout.height < MIN_FULL_BODY_HEIGHT * fontScale);
  }

  return (
    <Screen>
      <ScreenHeader title={title} trailing={headerTrailing} />
      <KeyboardSafeView>
        <View onLayout={handleBodyLayout} style={styles.body}>
          <Card style={styles.card}>
            {!isBodyShort && <PassageQuote reference={reference} passage={passage} />}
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
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.counter}
              >
                {formatNumber(lengthStatus.characterCount)} / {formatNumber(lengthStatus.limit)}
              </AppText>
            )}
          </Card>
          {!isBannerHidden && <EditorBanner editor={editor} isAutosaved={isAutosaved} />}
        </View>
        <BottomBar>{children}</BottomBar>
      </KeyboardSafeView>
      {draft.hasWriteFailed && hasUnsavedText && !isClosing && <LeaveGuard itemName={itemName} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  input: { flex: 1, minHeight: 72, paddingHorizontal: 16, paddingVertical: 14, lineHeight: 25 },
  counter: { alignSelf: 'flex-end', paddingHorizontal: 16, paddingVertical: 4, fontVariant: ['tabular-nums'] },
});
