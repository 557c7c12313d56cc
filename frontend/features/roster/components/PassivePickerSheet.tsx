import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SelectedPassiveChips from './SelectedPassiveChips';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import ChipBar from '../../../components/ChipBar';
import NoResults from '../../../components/NoResults';
import { showToast } from '../../../components/overlay/overlayStore';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import SkillRow from '../../skills/components/SkillRow';
import { useWordingContext } from '../../skills/hooks/useWordingContext';
import { getSkillIndex, querySkills } from '../../skills/skillQuery';
import { MAX_PASSIVE_COUNT } from '../individual';

type Props = {
  initialIds: readonly string[];
  /** Receives the selection however the sheet is closed. */
  onClose: (selectedIds: string[]) => void;
};

export default function PassivePickerSheet({ initialIds, onClose }: Props) {
  const { t } = useTranslation();
  const wordingContext = useWordingContext();
  const skillIndex = getSkillIndex(wordingContext);
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  const [query, setQuery] = useState('');
  const passives = querySkills(skillIndex, {
    text: query,
    kind: 'passive',
    elements: [],
    isStrongestFirst: true,
  });
  const closeSheet = () => onClose(selectedIds);

  function togglePassive(passiveId: string) {
    const nextIds = xor(selectedIds, [passiveId]);
    if (nextIds.length > MAX_PASSIVE_COUNT) {
      showToast({
        tone: 'danger',
        message: t('roster.passiveLimit', { limit: MAX_PASSIVE_COUNT }),
      });
    } else {
      setSelectedIds(nextIds);
    }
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
      </Toolbar>
      <VirtualList
        data={passives}
        scrollResetKey={query}
        keyExtractor={(passive) => passive.id}
        ListEmptyComponent={<NoResults onReset={() => setQuery('')} />}
        renderItem={({ item: passive }) => (
          <SkillRow
            skill={passive}
            variant={selectedIds.includes(passive.id) ? 'completed' : 'card'}
            onPress={() => togglePassive(passive.id)}
            controls={
              <Checkbox
                label={wordingContext.texts.getName(passive)}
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
