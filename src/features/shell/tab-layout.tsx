import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecoveryBoundary } from './recovery-boundary';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { useToastClearance } from '../../ui/toast';
import { FONTS } from '../../ui/tokens';

const TABS = [
  { name: 'index', title: 'Study', icon: Search },
  { name: 'journal', title: 'Journal', icon: Sunrise },
  { name: 'library', title: 'Library', icon: BookOpen },
  { name: 'settings', title: 'Settings', icon: Settings },
];

const TAB_BAR_HEIGHT = 58;

function renderTabBoundary({ children }: PropsWithChildren): ReactElement {
  return <RecoveryBoundary>{children}</RecoveryBoundary>;
}

export function TabLayout(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useToastClearance();
  return (
    <Tabs
      screenLayout={renderTabBoundary}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon icon={icon} size={25} color={focused ? 'accent' : 'textMuted'} />,
            tabBarLabel: ({ focused }) => (
              <AppText maxFontSizeMultiplier={1.2} style={[styles.label, focused && styles.focusedLabel]}>
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabBar: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    elevation: 0,
  },
  label: { marginTop: 1, fontFamily: FONTS.sansMedium, fontSize: 11, lineHeight: 15, color: colors.textMuted },
  focusedLabel: { fontFamily: FONTS.sansSemiBold, color: colors.accent },
}));
