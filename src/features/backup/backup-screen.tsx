import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackupStatusCard } from './backup-status-card';
import { ExportSection } from './export-section';
import { RestoreSection } from './restore-section';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';

export function BackupScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Back up and restore" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <BackupStatusCard />
        <ExportSection />
        <RestoreSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
});
