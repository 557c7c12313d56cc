import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import NoResults from '../../../components/NoResults';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { findRecord, getRecord } from '../../../data/records';
import type { ScreenProps } from '../../../types/navigation';
import IndividualCard from '../components/IndividualCard';
import IndividualSheet, { type IndividualSheetSubject } from '../components/IndividualSheet';
import { useKnownIndividuals } from '../hooks/useKnownIndividuals';
import type { Individual } from '../individual';
import { searchIndividuals } from '../rosterSearch';

export default function RosterScreen({ navigation, route }: ScreenProps<'Roster'>) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const individuals = useKnownIndividuals();
  const presetId = route.params?.creatureId;
  const presetSpecies = presetId ? findRecord(pack, 'creatures', presetId) : undefined;
  const [query, setQuery] = useState(presetSpecies ? texts.getName(presetSpecies) : '');
  const [sheetSubject, setSheetSubject] = useState<IndividualSheetSubject>();
  const matches = useMemo(
    () => searchIndividuals(pack, texts, individuals, query),
    [individuals, pack, query, texts],
  );

  function renderIndividual(individual: Individual) {
    const species = getRecord(pack, 'creatures', individual.creatureId);
    return (
      <IndividualCard
        species={species}
        individual={individual}
        controls={
          <IconButton
            icon="create-outline"
            label={t('roster.edit', { name: texts.getName(species) })}
            onPress={() => setSheetSubject({ species, individual })}
          />
        }
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="male-female"
      title={t('roster.emptyTitle')}
      message={t('roster.emptyMessage')}
    >
      <Button icon="add" label={t('roster.add')} onPress={() => setSheetSubject({})} />
      <Button
        variant="secondary"
        label={t('screens.ImportSave')}
        onPress={() => navigation.push('ImportSave')}
      />
    </EmptyState>
  );

  return (
    <>
      {individuals.length > 0 && (
        <Toolbar>
          <View style={styles.searchRow}>
            <SearchField
              placeholder={t('roster.search')}
              value={query}
              onChangeText={setQuery}
              style={styles.searchField}
            />
            <IconButton
              variant="primary"
              icon="add"
              label={t('roster.add')}
              onPress={() => setSheetSubject({})}
            />
          </View>
          <AppText variant="small" color="textMuted">
            {t('roster.count', { count: matches.length })}
          </AppText>
        </Toolbar>
      )}
      <VirtualList
        data={matches}
        scrollResetKey={query}
        keyExtractor={(individual) => individual.id}
        renderItem={({ item }) => renderIndividual(item)}
        ListEmptyComponent={
          individuals.length > 0 ? <NoResults onReset={() => setQuery('')} /> : emptyState
        }
      />
      {sheetSubject && (
        <IndividualSheet {...sheetSubject} onClose={() => setSheetSubject(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: SPACING.sm },
  searchField: { flex: 1 },
});
