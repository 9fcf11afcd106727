import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'home-variant' },
  { name: 'Activity', component: ActivityScreen, icon: 'receipt-text' },
  { name: 'Account', component: AccountScreen, icon: 'account' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'ink' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            <View
              className={`h-8 w-14 items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-brand' : 'bg-white'}`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text variant="footnoteBold" color={color}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
