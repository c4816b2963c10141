import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {useAvailableUpdate} from '../hooks/useAvailableUpdate';
import {HomeScreen} from '../screens/home/HomeScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {VaultScreen} from '../screens/sharing/VaultScreen';
import {ToolsScreen} from '../screens/tools/ToolsScreen';
import {ROUTES} from './routeNames';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const {t} = useTranslation();
  const update = useAvailableUpdate();
  const badgeLabel = update && !update.isSeen ? update.label : null;
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name={ROUTES.home}
        component={HomeScreen}
        options={{title: t('common:tabs.home'), icon: 'home'}}
      />
      <Tabs.Screen
        name={ROUTES.vault}
        component={VaultScreen}
        options={{title: t('common:tabs.vault'), icon: 'lock'}}
      />
      <Tabs.Screen
        name={ROUTES.tools}
        component={ToolsScreen}
        options={{title: t('common:tabs.tools'), icon: 'build'}}
      />
      <Tabs.Screen
        name={ROUTES.settings}
        component={SettingsScreen}
        options={{
          title: t('common:tabs.settings'),
          icon: 'settings',
          badgeLabel,
        }}
      />
    </Tabs.Navigator>
  );
}
