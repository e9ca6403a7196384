import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useColors } from './theme';

interface IconBadgeProps {
  icon: LucideIcon;
  isDestructive?: boolean;
}

export function IconBadge({ icon, isDestructive = false }: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: isDestructive ? colors.dangerMuted : colors.accentMuted }]}>
      <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
