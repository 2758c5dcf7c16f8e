import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useMe } from '../hooks/useSession';
import { newId } from '../platform/newId';
import { radius, spacing } from '../theme/tokens';
import { themedStyles, useIsWide } from '../theme/useTheme';
import { areas } from './areas';
import { useModules, type Module } from './modules';

interface Props {
  state: NavigationState;
  navigation: { dispatch(actionIn: (state: NavigationState) => NavigationAction): void };
  children: ReactNode;
}

type Entry = Pick<Module, 'title' | 'icon' | 'route'>;
const home: Entry = { title: 'home.home', icon: 'home', route: 'StaffHome' };
const settings: Entry = { title: 'accounts.settings', icon: 'cog', route: 'Settings' };

/** The entry that the open screen was reached through, or else the first one of its area. */
function currentEntry(entries: Entry[], { routes }: NavigationState): Entry {
  const { screens = {} } = areas.find((area) => (routes.at(-1)?.name ?? '') in area.screens) ?? {};
  const ofArea = entries.filter(({ route }) => route in screens);
  const candidates = ofArea.length > 0 ? ofArea : entries;
  return candidates.findLast(({ route }) => routes.some(({ name }) => name === route)) ?? ofArea[0] ?? home;
}

/** The rest of the state is kept, or the browser's Back would leave the app instead of going home. */
const opening = (entry: Entry) => (state: NavigationState) => {
  const opened = entry === home ? [] : [{ name: entry.route, key: newId() }];
  return CommonActions.reset({ ...state, index: opened.length, routes: [state.routes[0]!, ...opened] });
};

type LinkProps = Pick<Props, 'navigation'> & { entry: Entry; current: boolean };

const SideLink = memo(function SideLink({ entry, current, navigation }: LinkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-current={current && 'page'}
      onPress={() => navigation.dispatch(opening(entry))}
      style={[styles.entry, current && styles.current]}
    >
      <View style={styles.icon}>
        <Icon name={entry.icon} tone={current ? 'accent' : 'neutral'} size={15} />
      </View>
      <Text variant="strong" tone={current ? 'accent' : undefined} style={styles.fill}>
        {t(entry.title)}
      </Text>
    </Touchable>
  );
});

function SideBarLayout({ state, navigation, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { school } = useMe();
  const entries = [home, ...useModules(), settings];
  const current = currentEntry(entries, state);

  return (
    <View style={styles.layout}>
      {useIsWide() && (
        <ScrollView
          role="navigation"
          style={[styles.bar, { paddingTop: top }]}
          contentContainerStyle={styles.entries}
        >
          <View style={styles.brand}>
            <View style={styles.logo}>
              <Icon name="book-open" tone="onFill" size={18} />
            </View>
            <View style={styles.fill}>
              <Text variant="heading">Talaan</Text>
              <Text variant="caption">{school.name}</Text>
            </View>
          </View>
          {entries.map((entry) => (
            <SideLink key={entry.route} entry={entry} current={entry === current} navigation={navigation} />
          ))}
        </ScrollView>
      )}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

export const withSideBar = (props: Props) => <SideBarLayout {...props} />;

const useStyles = themedStyles((theme) => ({
  layout: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  bar: {
    flexGrow: 0,
    width: 232,
    borderRightWidth: 1,
    borderRightColor: theme.line,
    backgroundColor: theme.card,
  },
  entries: { gap: 2, padding: spacing.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    marginBottom: spacing.md,
  },
  logo: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: theme.fill,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  current: { backgroundColor: theme.accent.tint },
  icon: { width: 20, alignItems: 'center' },
}));
