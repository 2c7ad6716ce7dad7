import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {createStyles, radius, spacing} from '../theme';
import type {TabEntry} from './tabRegistry';

interface TabBarProps extends BottomTabBarProps {
  tabs: TabEntry[];
}

export function TabBar({tabs, state, navigation, insets}: TabBarProps): ReactElement {
  const styles = useStyles();
  const activeName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map(({name, icon, activeIcon}) => {
        const isActive = name === activeName;
        const color = isActive ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            </View>
            <Text variant="smallStrong" color={color} numberOfLines={1} allowFontScaling={false}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm},
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  activeIndicator: {backgroundColor: tones.primary.tint},
}));
