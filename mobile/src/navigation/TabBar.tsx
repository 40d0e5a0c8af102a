import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../hooks/use-is-wide';
import { themedStyles } from '../theme/theme';
import { tabsOf, type ScreenMap } from './screen-map';
import { TabButton } from './TabButton';

export function TabBar({
  screens,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { screens: ScreenMap }): ReactNode {
  const styles = useStyles();
  if (useIsWide()) return null;

  function open(name: string, index: number): void {
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabsOf(screens).map(([name, { icons }], index) => (
        <TabButton
          key={name}
          name={name}
          icons={icons}
          isActive={state.index === index}
          onPress={() => open(name, index)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
