import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import licenseNotices from './license-notices.json';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';

export function LicensesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Licenses" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText variant="secondary">The full notices for the type, icons and study data in this app.</AppText>
        <ListGroup>
          {licenseNotices.map((notice) => (
            <LicenseSection key={notice.name} {...notice} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

function LicenseSection({ name, paragraphs }: { name: string; paragraphs: readonly string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={name}
        titleVariant="serifRow"
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.paragraphs}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="caption">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  paragraphs: { gap: 10, paddingHorizontal: 16, paddingBottom: 16 },
});
