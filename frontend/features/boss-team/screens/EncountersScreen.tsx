import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import NoResults from '../../../components/NoResults';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import { ENCOUNTER_KINDS } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import ElementFilterChip from '../../catalog/components/ElementFilterChip';
import { useProgressStore } from '../../progress/progressStore';
import EncounterListRow from '../components/EncounterListRow';
import { EMPTY_ENCOUNTER_QUERY, type EncounterQuery, queryEncounters } from '../encounterQuery';

export default function EncountersScreen() {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const bossProgress = useProgressStore((progress) => progress.boss);
  const [query, setQuery] = useState(EMPTY_ENCOUNTER_QUERY);
  const updateQuery = (changes: Partial<EncounterQuery>) => setQuery({ ...query, ...changes });
  const encounters = useMemo(
    () => queryEncounters(pack, texts, bossProgress, query),
    [pack, texts, bossProgress, query],
  );

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('bossTeam.search')}
          value={query.text}
          onChangeText={(text) => updateQuery({ text })}
        />
        <ChipBar>
          {ENCOUNTER_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="checkbox"
              label={t(`catalog.encounterKinds.${kind}`)}
              isSelected={query.kind === kind}
              onPress={() => updateQuery({ kind: query.kind === kind ? undefined : kind })}
            />
          ))}
          <Chip
            role="checkbox"
            label={t('bossTeam.notBeaten')}
            isSelected={query.isUnbeatenOnly}
            onPress={() => updateQuery({ isUnbeatenOnly: !query.isUnbeatenOnly })}
          />
          <ElementFilterChip
            selectedElements={query.elements}
            onChange={(elements) => updateQuery({ elements })}
          />
        </ChipBar>
      </Toolbar>
      <VirtualList
        data={encounters}
        scrollResetKey={query}
        keyExtractor={(encounter) => encounter.id}
        renderItem={({ item: encounter }) => <EncounterListRow encounter={encounter} />}
        ListEmptyComponent={<NoResults onReset={() => setQuery(EMPTY_ENCOUNTER_QUERY)} />}
      />
    </>
  );
}
