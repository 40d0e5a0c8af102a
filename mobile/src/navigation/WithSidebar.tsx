import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../components/ui/Column';
import { Logo } from '../components/ui/Logo';
import { Row } from '../components/ui/Row';
import { Text } from '../components/ui/Text';
import { useIsWide } from '../hooks/use-is-wide';
import { layout } from '../theme/layout';
import { themedStyles } from '../theme/theme';
import { iconSize, size, space } from '../theme/tokens';
import { tabsOf, type ScreenMap } from './screen-map';
import { TabButton } from './TabButton';

interface Props {
  screens: ScreenMap;
  state: NavigationState;
  navigation: { dispatch(action: NavigationAction): void };
  children: ReactNode;
}

/** On a wide screen the tabs stand beside every screen but Welcome. */
export function WithSidebar({ screens, state, navigation, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isShown = useIsWide() && state.routes[state.index]?.name !== 'Welcome';
  const tabs = tabsOf(screens);
  const activeTab = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? tabs[0]?.[0];

  return (
    <View style={styles.frame}>
      {isShown && (
        <View style={[styles.sidebar, { paddingTop: top }]}>
          <Row gap="md" style={styles.brand}>
            <Logo side={iconSize.xl} />
            <Text variant="title">Jabita</Text>
          </Row>
          <Column gap="xs" role="tablist">
            {tabs.map(([name, { icons }]) => (
              <TabButton
                key={name}
                inSidebar
                name={name}
                icons={icons}
                isActive={name === activeTab}
                onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
              />
            ))}
          </Column>
        </View>
      )}
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: size.sidebar,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { paddingHorizontal: space.sm, paddingVertical: space.xl },
}));
