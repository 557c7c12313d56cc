import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import { usePlayerLevel } from '../playerLevelStore';
import { EMPTY_TREE_SEARCH, type TreeSearch } from '../technologyTree';

type Props = {
  search: TreeSearch;
  onChange: (search: TreeSearch) => void;
  /** Shown under the filters. */
  children?: ReactNode;
};

export default function TreeToolbar({ search, onChange, children }: Props) {
  const { t } = useTranslation();
  const playerLevel = usePlayerLevel();
  const { query, isLowerLevelHidden, isAncientOnly, isUnlockedHidden } = search;

  return (
    <Toolbar>
      <SearchField
        placeholder={t('technology.search')}
        value={query}
        onChangeText={(text) => onChange({ ...search, query: text })}
      />
      <ChipBar>
        <Chip
          role="checkbox"
          label={t('common.all')}
          isSelected={!isLowerLevelHidden && !isAncientOnly && !isUnlockedHidden}
          onPress={() => onChange({ ...EMPTY_TREE_SEARCH, query })}
        />
        {(playerLevel > 1 || isLowerLevelHidden) && (
          <Chip
            role="checkbox"
            label={t('creatures.drops.fromLevel', { level: playerLevel })}
            isSelected={isLowerLevelHidden}
            onPress={() => onChange({ ...search, isLowerLevelHidden: !isLowerLevelHidden })}
          />
        )}
        <Chip
          role="checkbox"
          label={t('technology.ancient')}
          isSelected={isAncientOnly}
          onPress={() => onChange({ ...search, isAncientOnly: !isAncientOnly })}
        />
        <Chip
          role="checkbox"
          label={t('technology.notUnlocked')}
          isSelected={isUnlockedHidden}
          onPress={() => onChange({ ...search, isUnlockedHidden: !isUnlockedHidden })}
        />
      </ChipBar>
      {children}
    </Toolbar>
  );
}
