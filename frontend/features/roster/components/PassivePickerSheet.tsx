import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import ChipBar from '../../../components/ChipBar';
import NoResults from '../../../components/NoResults';
import { showToast } from '../../../components/overlay/overlayStore';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import ToggleChip from '../../../components/ToggleChip';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import WrapRow from '../../../components/WrapRow';
import { useActivePack } from '../../../context/PackContext';
import SkillRow from '../../skills/components/SkillRow';
import { usePassiveSearch } from '../hooks/usePassiveSearch';
import { MAX_PASSIVE_COUNT } from '../individual';
import SelectedPassiveChips from './SelectedPassiveChips';

type Props = {
  initialIds: readonly string[];
  /** Offers to list only the passives that an individual in the roster has. */
  hasRosterFilter?: boolean;
  /** Receives the selection however the sheet is closed. */
  onClose: (selectedIds: string[]) => void;
};

export default function PassivePickerSheet({ initialIds, hasRosterFilter, onClose }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  const [query, setQuery] = useState('');
  const [isRosterOnly, setIsRosterOnly] = useState(false);
  const passives = usePassiveSearch(query, isRosterOnly);
  const closeSheet = () => onClose(selectedIds);

  function togglePassive(passiveId: string) {
    const nextIds = xor(selectedIds, [passiveId]);
    if (nextIds.length > MAX_PASSIVE_COUNT) {
      showToast({
        tone: 'danger',
        message: t('roster.passiveLimit', { limit: MAX_PASSIVE_COUNT }),
      });
      return;
    }
    setSelectedIds(nextIds);
    // A query with one match has nothing more to offer, so the next name can be typed at once.
    if (passives.length === 1) {
      setQuery('');
    }
  }

  function clearFilters() {
    setQuery('');
    setIsRosterOnly(false);
  }

  return (
    <Sheet
      title={t('roster.passives')}
      layout="list"
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <Toolbar>
        <SearchField
          placeholder={t('roster.searchPassives')}
          value={query}
          onChangeText={setQuery}
        />
        {hasRosterFilter && (
          <WrapRow>
            <ToggleChip
              label={t('roster.cardTitle')}
              isSelected={isRosterOnly}
              onChange={setIsRosterOnly}
            />
          </WrapRow>
        )}
      </Toolbar>
      <VirtualList
        data={passives}
        scrollResetKey={query}
        keyExtractor={(passive) => passive.id}
        ListEmptyComponent={<NoResults onReset={clearFilters} />}
        renderItem={({ item: passive }) => (
          <SkillRow
            skill={passive}
            variant={selectedIds.includes(passive.id) ? 'completed' : 'card'}
            onPress={() => togglePassive(passive.id)}
            controls={
              <Checkbox
                label={texts.getName(passive)}
                isChecked={selectedIds.includes(passive.id)}
                onChange={() => togglePassive(passive.id)}
              />
            }
          />
        )}
      />
      {selectedIds.length > 0 && (
        <Toolbar>
          <ChipBar>
            <SelectedPassiveChips selectedIds={selectedIds} onChange={setSelectedIds} />
          </ChipBar>
        </Toolbar>
      )}
    </Sheet>
  );
}
