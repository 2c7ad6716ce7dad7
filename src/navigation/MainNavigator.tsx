import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import type {ComponentType, ReactElement} from 'react';
import {usePermissionCheck} from '../features/business/usePermission';
import {DrawerContent} from './DrawerContent';
import type {DrawerParamList, TabParamList} from './routes';
import {TabBar} from './TabBar';
import {TABS} from './tabRegistry';

const Drawer = createDrawerNavigator<DrawerParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function TabNavigator(): ReactElement {
  const isPermitted = usePermissionCheck();
  const tabs = TABS.filter(tab => isPermitted(tab.permission));
  const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} tabs={tabs} />;
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {tabs.map(({name, component}) => (
        <Tabs.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}

function renderDrawerContent(props: DrawerContentComponentProps): ReactElement {
  return <DrawerContent {...props} />;
}

export function MainNavigator(): ReactElement {
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{headerShown: false, drawerType: 'front', drawerStyle: {width: 288}}}>
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
