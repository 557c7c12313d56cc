import type { LinkingOptions } from '@react-navigation/native';

import type { TabParamList } from '../types/navigation';

/** Maps links such as `hatchlore://creatures/Anubis` to a screen inside its home tab. */
export const linking: LinkingOptions<TabParamList> = {
  prefixes: ['hatchlore://'],
  config: {
    screens: {
      IndexTab: {
        initialRouteName: 'Index',
        screens: { Index: '', CreatureDetail: 'creatures/:creatureId' },
      },
      BreedingTab: {
        initialRouteName: 'Breeding',
        screens: {
          Breeding: 'breeding',
          BreedNow: 'breed-now',
          SavedChains: 'chains',
          SavedChainDetail: 'chains/:chainId',
          Roster: 'roster',
        },
      },
      MapTab: { screens: { Map: 'map' } },
      TrackerTab: { screens: { Tracker: 'tracker' } },
      MoreTab: {
        initialRouteName: 'More',
        screens: {
          More: 'more',
          Items: 'items',
          ItemDetail: 'items/:itemId',
          StructureDetail: 'structures/:structureId',
          Technologies: 'technologies',
          TechnologyDetail: 'technologies/:techId',
          Skills: 'skills',
          SkillDetail: 'skills/:skillId',
          Bases: 'bases',
          BaseDetail: 'bases/:baseId',
          ImportSave: 'import-save',
          Encounters: 'bosses',
          BossTeam: 'bosses/:encounterId',
          Servers: 'servers',
          ServerForm: 'server-form',
          ServerConsole: 'servers/:serverId',
          Settings: 'settings',
          Account: 'account',
          About: 'about',
        },
      },
    },
  },
};
