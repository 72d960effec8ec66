import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TabBar } from '../components/TabBar';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { TrendsScreen } from '../screens/Trends/TrendsScreen';
import type { ScreenProps, VaultTabParamList } from './types';

const Tabs = createBottomTabNavigator<VaultTabParamList>();

const TAB_ITEMS = [
  { name: 'History', icon: 'history' },
  { name: 'Trends', icon: 'chart' },
] as const;

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      items={TAB_ITEMS}
      selectedIndex={state.index}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function VaultNavigator({ navigation }: ScreenProps<'Vault'>): ReactElement {
  const header = <ScreenHeader title="Vault" onBack={navigation.goBack} />;
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <Screen hasOwnLayout header={header}>
          {children}
        </Screen>
      )}
    >
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Trends" component={TrendsScreen} />
    </Tabs.Navigator>
  );
}
