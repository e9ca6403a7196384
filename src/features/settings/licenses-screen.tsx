import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import libraryLicenses from './library-licenses.json';
import licenseNotices from './license-notices.json';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SectionHeader } from '../../ui/section-header';

interface LicenseSectionProps {
  name: string;
  credits?: readonly { packageNames: string; copyright: string }[];
  paragraphs: readonly string[];
}

export function LicensesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Licenses" />
      <ScreenScrollView>
        <AppText variant="secondary">The full notices for the work of others in this app.</AppText>
        <SectionHeader title="Type, icons and study data" />
        <ListGroup>
          {licenseNotices.map((notice) => (
            <LicenseSection key={notice.name} {...notice} />
          ))}
        </ListGroup>
        <SectionHeader title="Software libraries" />
        <ListGroup>
          {libraryLicenses.map((license, index) => (
            <LicenseSection key={index} {...license} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

function LicenseSection({ name, credits = [], paragraphs }: LicenseSectionProps): ReactElement {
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
          {credits.map(({ packageNames, copyright }) => (
            <View key={copyright} accessible>
              <AppText variant="caption" color="text">
                {packageNames}
              </AppText>
              <AppText variant="caption">{copyright}</AppText>
            </View>
          ))}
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
  paragraphs: { gap: 10, paddingHorizontal: 16, paddingBottom: 16 },
});
