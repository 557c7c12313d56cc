import { useTranslation } from 'react-i18next';

import PointsSummary from './PointsSummary';
import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import { EMPTY_TREE_SEARCH, type TreeSearch } from '../technologyTree';

type Props = {
  search: TreeSearch;
  onChange: (search: TreeSearch) => void;
};

export default function TreeToolbar({ search, onChange }: Props) {
  const { t } = useTranslation();
  const { query, isAncientOnly, isUnlockedHidden } = search;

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
          isSelected={!isAncientOnly && !isUnlockedHidden}
          onPress={() => onChange({ ...EMPTY_TREE_SEARCH, query })}
        />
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
      {/* During a search, the results need this space above the keyboard. */}
      {query === '' && <PointsSummary />}
    </Toolbar>
  );
}
