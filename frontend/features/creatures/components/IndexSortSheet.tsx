import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Sheet from '../../../components/Sheet';
import WrapRow from '../../../components/WrapRow';
import { STAT_NAMES, WORK_TYPES } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import type { IndexSort } from '../indexQuery';
import { setIndexSort, useIndexStore } from '../indexStore';

type Props = {
  onClose: () => void;
};

export default function IndexSortSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const selectedSort = useIndexStore((state) => state.sort);

  function selectSort(sort: IndexSort) {
    setIndexSort(sort);
    onClose();
  }

  function renderOption(label: string, sort: IndexSort) {
    return (
      <Chip
        key={label}
        role="radio"
        label={label}
        isSelected={isEqual(sort, selectedSort)}
        onPress={() => selectSort(sort)}
      />
    );
  }

  return (
    <Sheet title={t('creatures.sort.title')} onClose={onClose}>
      <WrapRow>
        {renderOption(t('creatures.sort.number'), { kind: 'number' })}
        {renderOption(t('creatures.sort.name'), { kind: 'name' })}
      </WrapRow>
      <AppText variant="smallBold" color="textMuted">
        {t('creatures.sort.stat')}
      </AppText>
      <WrapRow>
        {STAT_NAMES.map((statName) =>
          renderOption(t(`catalog.stats.${statName}`), { kind: 'stat', statName }),
        )}
      </WrapRow>
      <AppText variant="smallBold" color="textMuted">
        {t('creatures.sort.work')}
      </AppText>
      <WrapRow>
        {WORK_TYPES.map((workType) =>
          renderOption(texts.getWorkName(workType), { kind: 'work', workType }),
        )}
      </WrapRow>
    </Sheet>
  );
}
