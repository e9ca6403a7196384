import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ExampleList } from './example-list';
import { SYNTAX_EXAMPLES } from './search-examples';
import { AppText } from '../../ui/app-text';
import { Sheet } from '../../ui/sheet';
import { TextButton } from '../../ui/text-button';

interface SearchTipsButtonProps {
  onSearch: (query: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Opens a sheet that explains the query syntax with examples that run when pressed. */
export function SearchTipsButton({ onSearch, style }: SearchTipsButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function runExample(query: string): void {
    setIsOpen(false);
    onSearch(query);
  }

  return (
    <>
      <TextButton label="Search tips" onPress={() => setIsOpen(true)} style={style} />
      {isOpen && (
        <Sheet title="Search tips" onClose={() => setIsOpen(false)}>
          <AppText variant="secondary" style={styles.introduction}>
            Other forms and spellings are found for you: “forgive” finds “forgave”, and “40” finds “forty”. Tap an
            example to try it.
          </AppText>
          <ExampleList examples={SYNTAX_EXAMPLES} onSearch={runExample} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: 16 },
});
