import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabaseRecovery } from './database-recovery';
import { Banner } from '../../ui/banner';

/** Leads back to "Start over" when the damage fails only writes, which no error boundary catches. */
export function CorruptionBanner(): ReactElement | null {
  const { isCorrupt, checkDatabase } = useDatabaseRecovery();
  if (!isCorrupt) return null;
  return (
    <Banner
      isError
      icon={TriangleAlert}
      message="Some saved data is damaged."
      action={{ label: 'Options', onPress: checkDatabase }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 16 },
});
