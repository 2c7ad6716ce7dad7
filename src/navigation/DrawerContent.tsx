import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../components';
import {usePermissionCheck} from '../features/business/usePermission';
import {SignOutSheet} from '../screens/components/account/SignOutSheet';
import {createStyles, spacing} from '../theme';
import {DrawerHeader} from './DrawerHeader';
import {listDrawerGroups} from './drawerItems';
import {DrawerRow} from './DrawerRow';

export function DrawerContent({navigation}: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const groups = listDrawerGroups(usePermissionCheck());
  const [isSigningOut, setIsSigningOut] = useState(false);

  const openScreen = (name: string) => {
    navigation.closeDrawer();
    navigation.navigate(name);
  };

  return (
    <View aria-hidden={!isOpen} style={styles.drawer}>
      <ScrollView bounces={false} contentContainerStyle={{paddingBottom: insets.bottom}}>
        <DrawerHeader />
        <View style={styles.items}>
          {groups.map(({title, items}) => (
            <View key={title}>
              <Text role="heading" variant="overline" color="muted" style={styles.groupTitle}>
                {title}
              </Text>
              {items.map(({screen, ...item}) => (
                <DrawerRow key={screen} {...item} onPress={() => openScreen(screen)} />
              ))}
            </View>
          ))}
        </View>
        <View style={styles.footer}>
          <DrawerRow label="Sign out" icon="logout" onPress={() => setIsSigningOut(true)} />
        </View>
      </ScrollView>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  drawer: {flex: 1, backgroundColor: colors.background},
  items: {paddingVertical: spacing.xs, paddingHorizontal: spacing.md},
  groupTitle: {paddingTop: spacing.md, paddingBottom: spacing.xxs, paddingHorizontal: spacing.md},
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
