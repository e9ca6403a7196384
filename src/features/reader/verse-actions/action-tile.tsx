import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from '../../../ui/app-text';
import { Icon } from '../../../ui/icon';
import { createStylesHook } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { Touchable, type TouchableProps } from '../../../ui/touchable';

interface ActionTileProps extends Omit<TouchableProps, 'style'> {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

export function ActionTile({ icon, label, isActive = false, ...touchableProps }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'text';
  return (
    <Touchable style={[styles.tile, isActive && styles.activeTile]} {...touchableProps}>
      <Icon icon={icon} color={color} size={22} isFilled={isActive} />
      <AppText variant="iconLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  activeTile: { backgroundColor: colors.accentMuted },
}));
