import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../i18n/i18n';
import { IntegrationsScreen } from '../screens/integrations/IntegrationsScreen';
import { LogsScreen } from '../screens/logs/LogsScreen';
import { MacrosScreen } from '../screens/macros/MacrosScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VariablesScreen } from '../screens/variables/VariablesScreen';
import type { TabParamList } from './route-types';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): JSX.Element {
  useTranslation(undefined, { i18n });
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {/* These tabs hold texts that were translated when their data loaded, so they mount anew. */}
      <Tabs.Group navigationKey={i18n.language}>
        <Tabs.Screen name="Macros" component={MacrosScreen} />
        <Tabs.Screen name="Logs" component={LogsScreen} />
        <Tabs.Screen name="Variables" component={VariablesScreen} />
        <Tabs.Screen name="Integrations" component={IntegrationsScreen} />
      </Tabs.Group>
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
