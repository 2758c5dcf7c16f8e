import { DarkTheme, DefaultTheme, NavigationContainer, type PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, useMemo, type ComponentProps, type FunctionComponent } from 'react';

import { withBoundary } from '../components/frame/ScreenBoundary';
import { useTheme } from '../theme/useTheme';
import type { ScreenEntry } from './area';

const Stack = createNativeStackNavigator();

export type StackScreens = Record<
  string,
  Pick<ScreenEntry, 'component'> & { path: string | { screens: Record<string, string> } }
>;

interface Props {
  /** The first is home. It lies under any screen that is opened by its address, so Back has somewhere to go. */
  screens: StackScreens;
  layout?: ComponentProps<typeof Stack.Navigator>['layout'];
}

export function AppStack({ screens, layout }: Props) {
  const { scheme, page, card, text, line, accent } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: page, card, text, border: line, primary: accent.text },
  };

  const linking = useMemo(() => {
    const paths = Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
    const config = {
      initialRouteName: Object.keys(screens)[0],
      screens: paths as PathConfigMap<Record<string, undefined>>,
    };
    return { prefixes: ['talaan://'], config };
  }, [screens]);

  return (
    // The title stays plain, so that no student's name is left in a shared browser's history.
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator layout={layout} screenLayout={withBoundary} screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name}>
            {({ route }) =>
              createElement(
                component as FunctionComponent,
                name === 'Tabs' ? null : { ...route.params, key: JSON.stringify(route.params) },
              )
            }
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
