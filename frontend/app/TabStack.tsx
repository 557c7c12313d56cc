import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { TEXT_VARIANTS } from '../constants/theme';
import { useTypeface } from '../context/TypefaceContext';
import AccountScreen from '../features/account/screens/AccountScreen';
import BaseDetailScreen from '../features/bases/screens/BaseDetailScreen';
import BasesScreen from '../features/bases/screens/BasesScreen';
import ImportSaveScreen from '../features/bases/screens/ImportSaveScreen';
import BossTeamScreen from '../features/boss-team/screens/BossTeamScreen';
import EncountersScreen from '../features/boss-team/screens/EncountersScreen';
import BreedNowScreen from '../features/breeding/screens/BreedNowScreen';
import SavedChainDetailScreen from '../features/breeding/screens/SavedChainDetailScreen';
import SavedChainsScreen from '../features/breeding/screens/SavedChainsScreen';
import CreatureDetailScreen from '../features/creatures/screens/CreatureDetailScreen';
import ItemDetailScreen from '../features/items/screens/ItemDetailScreen';
import ItemsScreen from '../features/items/screens/ItemsScreen';
import StructureDetailScreen from '../features/items/screens/StructureDetailScreen';
import RosterScreen from '../features/roster/screens/RosterScreen';
import ServerConsoleScreen from '../features/servers/screens/ServerConsoleScreen';
import ServerFormScreen from '../features/servers/screens/ServerFormScreen';
import ServersScreen from '../features/servers/screens/ServersScreen';
import AboutScreen from '../features/settings/screens/AboutScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import SkillDetailScreen from '../features/skills/screens/SkillDetailScreen';
import SkillsScreen from '../features/skills/screens/SkillsScreen';
import TechnologiesScreen from '../features/technology/screens/TechnologiesScreen';
import TechnologyDetailScreen from '../features/technology/screens/TechnologyDetailScreen';
import type { StackParamList } from '../types/navigation';
import ScreenLayout from './ScreenLayout';
import type { TabDefinition } from './tabs';

const Stack = createNativeStackNavigator<StackParamList>();

type Props = {
  tab: TabDefinition;
};

export default function TabStack({ tab }: Props) {
  const { t } = useTranslation();
  const typeface = useTypeface();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        title: t(`screens.${route.name}`),
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: { ...typeface.bold, fontSize: TEXT_VARIANTS.heading.fontSize },
      })}
      screenLayout={({ route, children }) => (
        <ScreenLayout routeName={route.name}>{children}</ScreenLayout>
      )}
    >
      <Stack.Screen
        name={tab.rootScreenName}
        component={tab.RootScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="CreatureDetail" component={CreatureDetailScreen} />
      <Stack.Screen name="BreedNow" component={BreedNowScreen} />
      <Stack.Screen name="SavedChains" component={SavedChainsScreen} />
      <Stack.Screen name="SavedChainDetail" component={SavedChainDetailScreen} />
      <Stack.Screen name="Roster" component={RosterScreen} />
      <Stack.Screen name="Items" component={ItemsScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="StructureDetail" component={StructureDetailScreen} />
      <Stack.Screen name="Technologies" component={TechnologiesScreen} />
      <Stack.Screen name="TechnologyDetail" component={TechnologyDetailScreen} />
      <Stack.Screen name="Skills" component={SkillsScreen} />
      <Stack.Screen name="SkillDetail" component={SkillDetailScreen} />
      <Stack.Screen name="Bases" component={BasesScreen} />
      <Stack.Screen name="BaseDetail" component={BaseDetailScreen} />
      <Stack.Screen name="ImportSave" component={ImportSaveScreen} />
      <Stack.Screen name="Encounters" component={EncountersScreen} />
      <Stack.Screen name="BossTeam" component={BossTeamScreen} />
      <Stack.Screen name="Servers" component={ServersScreen} />
      <Stack.Screen name="ServerForm" component={ServerFormScreen} />
      <Stack.Screen name="ServerConsole" component={ServerConsoleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
