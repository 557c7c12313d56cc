import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import FilterChip from '../../../components/FilterChip';
import IconWell from '../../../components/IconWell';
import TonedPortrait from '../../../components/TonedPortrait';
import { ITEM_CATEGORIES } from '../../../constants/game';
import { ITEM_CATEGORY_GLYPHS } from '../../../constants/glyphs/itemGlyphs';
import { ITEM_RARITIES, RARITY_TONES } from '../../catalog/itemRarity';
import { EMPTY_ITEM_FILTERS, type ItemFilters } from '../itemQuery';

const OPTION_ICON_SIZE = 36;

type Props = {
  filters: ItemFilters;
  onChange: (filters: ItemFilters) => void;
};

export default function ItemFilterBar({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const categoryOptions = ITEM_CATEGORIES.map((value) => ({
    value,
    label: t(`items.categories.${value}`),
    leading: (
      <TonedPortrait glyph={ITEM_CATEGORY_GLYPHS[value]} tone="muted" size={OPTION_ICON_SIZE} />
    ),
  }));
  const rarityOptions = ITEM_RARITIES.map((value) => ({
    value,
    label: t(`items.rarities.${value}`),
    leading: <IconWell icon="diamond" tone={RARITY_TONES[value]} size={OPTION_ICON_SIZE} />,
  }));

  return (
    <ChipBar>
      <Chip
        role="checkbox"
        label={t('common.all')}
        isSelected={isEqual(filters, EMPTY_ITEM_FILTERS)}
        onPress={() => onChange(EMPTY_ITEM_FILTERS)}
      />
      <FilterChip
        label={t('items.filters.category')}
        options={categoryOptions}
        selectedValues={filters.categories}
        onChange={(categories) => onChange({ ...filters, categories })}
      />
      <FilterChip
        label={t('creatures.filters.rarity')}
        options={rarityOptions}
        selectedValues={filters.rarities}
        onChange={(rarities) => onChange({ ...filters, rarities })}
      />
      <Chip
        role="checkbox"
        label={t('items.filters.notCollected')}
        isSelected={filters.isCollectedHidden}
        onPress={() => onChange({ ...filters, isCollectedHidden: !filters.isCollectedHidden })}
      />
    </ChipBar>
  );
}
