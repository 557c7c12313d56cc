import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import FilterChip from '../../../components/FilterChip';
import { WORK_TYPES } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import ElementFilterChip from '../../catalog/components/ElementFilterChip';
import WorkIcon from '../../catalog/components/WorkIcon';
import { CREATURE_FORMS } from '../../catalog/creatureFamily';
import { RARITY_TIERS } from '../indexQuery';
import { clearIndexFilters, updateIndexFilters, useIndexStore } from '../indexStore';

export default function IndexFilterBar() {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const { filters, isCaughtHidden } = useIndexStore();
  const hasFilters = isCaughtHidden || Object.values(filters).some((values) => values.length > 0);

  return (
    <ChipBar>
      <Chip
        role="checkbox"
        label={t('common.all')}
        isSelected={!hasFilters}
        onPress={clearIndexFilters}
      />
      <ElementFilterChip
        selectedElements={filters.elements}
        onChange={(elements) => updateIndexFilters({ elements })}
      />
      <FilterChip
        label={t('creatures.filters.work')}
        options={WORK_TYPES.map((value) => ({
          value,
          label: texts.getWorkName(value),
          leading: <WorkIcon workType={value} />,
        }))}
        selectedValues={filters.workTypes}
        onChange={(workTypes) => updateIndexFilters({ workTypes })}
      />
      <FilterChip
        label={t('creatures.filters.rarity')}
        options={RARITY_TIERS.map((value) => ({
          value,
          label: t(`creatures.rarityTiers.${value}`),
        }))}
        selectedValues={filters.rarityTiers}
        onChange={(rarityTiers) => updateIndexFilters({ rarityTiers })}
      />
      <FilterChip
        label={t('creatures.filters.form')}
        options={CREATURE_FORMS.map((value) => ({ value, label: t(`creatures.forms.${value}`) }))}
        selectedValues={filters.forms}
        onChange={(forms) => updateIndexFilters({ forms })}
      />
      <Chip
        role="checkbox"
        label={t('creatures.filters.notCaught')}
        isSelected={isCaughtHidden}
        onPress={() => useIndexStore.setState({ isCaughtHidden: !isCaughtHidden })}
      />
    </ChipBar>
  );
}
