import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLastExportTime } from '../../data/backup/backup-queries';
import { formatRelativeDate } from '../../domain/local-date';
import { useCurrentDate } from '../../services/use-current-date';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';

export function BackupStatusCard(): ReactElement {
  const lastExportTime = useLastExportTime();
  const currentDate = useCurrentDate();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <AppText variant="sectionLabel">Last backup file created</AppText>
        <AppText variant="heading">
          {lastExportTime === null ? 'None yet' : formatRelativeDate(lastExportTime, currentDate)}
        </AppText>
        {lastExportTime !== null && (
          <AppText variant="caption">The app can’t see where the file went, so check that it was saved.</AppText>
        )}
      </View>
      <Divider />
      <View style={styles.notice}>
        <Icon icon={CloudOff} color="accent" size={22} />
        <AppText variant="secondary" style={styles.noticeText}>
          Your data isn’t in your phone’s cloud backup. Export it now and then, and before you change phones.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  status: { gap: 4 },
  notice: { flexDirection: 'row', gap: 12 },
  noticeText: { flex: 1 },
});
