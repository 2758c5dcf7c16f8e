import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { withBoundary } from '../components/frame/ScreenBoundary';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useNews } from '../notifications/useNews';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { FeesScreen } from '../screens/fees/FeesScreen';
import { GradesScreen } from '../screens/grades/GradesScreen';
import { DashboardScreen } from '../screens/home/DashboardScreen';
import { MoreScreen } from '../screens/home/MoreScreen';
import { READABLE_WIDTH, radius, spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const Tabs = createMaterialTopTabNavigator<TabRoutes>();

const tabs = [
  { name: 'Dashboard', path: '', icon: 'home', title: 'home.dashboard', component: DashboardScreen },
  { name: 'Grades', path: 'grades', icon: 'graduation-cap', title: 'grades.title', component: GradesScreen },
  {
    name: 'Attendance',
    path: 'attendance',
    icon: 'calendar-check',
    title: 'attendance.title',
    component: AttendanceScreen,
  },
  { name: 'Fees', path: 'fees', icon: 'wallet', title: 'fees.title', component: FeesScreen },
  { name: 'More', path: 'more', icon: 'th-large', title: 'home.more', component: MoreScreen },
] as const;

export const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path]));

function TabBar({ state, navigation }: MaterialTopTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon, title }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'neutral';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={icon} tone={tone} size={18} />
              </View>
              <Text variant="small" tone={tone} maxFontSizeMultiplier={1.2} style={styles.label}>
                {t(title)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** The next tab is drawn ahead of a swipe, but in the background, so that the one being opened doesn't wait for it. */
function TabPage({ children }: { children: ReactNode }) {
  const isDue = useDeferredValue(true, useNavigation().isFocused());
  return isDue && withBoundary({ children });
}

export function StudentTabs() {
  const { width } = useWindowDimensions();
  // The tabs lie under every screen of a student's, so these last as long as the session.
  useBackgroundSync();
  useNews();
  return (
    <Tabs.Navigator
      tabBarPosition="bottom"
      backBehavior="fullHistory"
      initialLayout={{ width }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{ lazy: true, lazyPreloadDistance: 1 }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { borderTopWidth: 1, borderTopColor: theme.line, backgroundColor: theme.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: spacing.sm },
  icon: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg },
  selected: { backgroundColor: theme.accent.tint },
  label: { fontSize: 11 },
}));
