import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Every tab's stack registers all detail screens, so opening one keeps the tab and its history. */
export type StackParamList = {
  Index: undefined;
  /** `creatureId` is the child for `parents`, the first parent for `child`, the target for `chain`. */
  Breeding: { mode?: 'parents' | 'child' | 'chain'; creatureId?: string } | undefined;
  Map:
    { creatureId?: string; encounterId?: string; itemId?: string; markerId?: string } | undefined;
  Tracker: undefined;
  More: undefined;

  CreatureDetail: { creatureId: string };
  BreedNow: undefined;
  SavedChains: undefined;
  SavedChainDetail: { chainId: string };
  Roster: { creatureId?: string } | undefined;
  Items: undefined;
  ItemDetail: { itemId: string };
  StructureDetail: { structureId: string };
  Technologies: undefined;
  TechnologyDetail: { techId: string };
  Skills: undefined;
  SkillDetail: { skillId: string };
  Bases: undefined;
  BaseDetail: { baseId: string };
  ImportSave: undefined;
  Encounters: undefined;
  BossTeam: { encounterId: string };
  Servers: undefined;
  ServerForm: { serverId?: string; focusedField?: 'password' } | undefined;
  ServerConsole: { serverId: string };
  Settings: undefined;
  Account: undefined;
  About: undefined;
};

export type TabName = 'IndexTab' | 'BreedingTab' | 'MapTab' | 'TrackerTab' | 'MoreTab';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

export type ScreenProps<Name extends keyof StackParamList> = {
  navigation: AppNavigation;
  route: RouteProp<StackParamList, Name>;
};
