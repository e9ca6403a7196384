import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

const ICON_STROKE_WIDTH = 1.9;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
});
