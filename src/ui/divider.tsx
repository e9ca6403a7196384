import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
