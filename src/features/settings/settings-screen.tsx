import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteAllRow } from './delete-all-row';
import { TextSettingsRow } from './text-settings-row';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ScreenTitle } from '../../ui/screen-title';
import { SectionHeader } from '../../ui/section-header';
import { ReminderSettings } from '../reminder';
import { CorruptionBanner } from '../shell';
import { SpeechRateRow } from '../speech';
import { OnlineTranslationsRow } from '../translations';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle title="Settings" isTabRoot />
        <CorruptionBanner />
        <View style={styles.firstSection}>
          <ReminderSettings />
        </View>

        <SectionHeader title="Reading" />
        <ListGroup>
          <TextSettingsRow />
          <SpeechRateRow />
          <OnlineTranslationsRow />
        </ListGroup>

        <SectionHeader title="Your data stays on this phone" />
        <ListGroup>
          <ListRow icon={Archive} title="Back up and restore" onPress={() => router.navigate('/backup')} />
          <DeleteAllRow />
        </ListGroup>

        <View style={styles.unlabeledSection}>
          <ListGroup>
            <ListRow icon={Info} title="About and sources" onPress={() => router.navigate('/about')} />
          </ListGroup>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The title and the section header each include their own spacing.
  firstSection: { marginTop: -24 },
  unlabeledSection: { marginTop: 24 },
});
