import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import Touchable from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { getAllSpecies } from '../../../data/species';
import { joinDetails } from '../../../utils/joinDetails';
import CreaturePickerSheet from '../../catalog/components/CreaturePickerSheet';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';

const PORTRAIT_SIZE = 52;

type Props = {
  label: string;
  species: Creature | undefined;
  onChange: (species: Creature) => void;
};

export default function SpeciesSelector({ label, species, onChange }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = species ? texts.getName(species) : t('breeding.choose');

  function handleSelect(creature: Creature) {
    setIsPickerOpen(false);
    onChange(creature);
  }

  return (
    <>
      <Touchable aria-label={joinDetails(label, name)} onPress={() => setIsPickerOpen(true)}>
        <Card style={styles.card}>
          {species ? (
            <CreaturePortrait creature={species} size={PORTRAIT_SIZE} />
          ) : (
            <IconWell icon="add" tone="primary" size={PORTRAIT_SIZE} />
          )}
          <View style={styles.labels}>
            <AppText variant="small" color="textMuted">
              {label}
            </AppText>
            <AppText variant="heading">{name}</AppText>
          </View>
          <Icon name={species ? 'swap-horizontal' : 'chevron-down'} size={22} />
        </Card>
      </Touchable>
      {isPickerOpen && (
        <CreaturePickerSheet
          title={label}
          creatures={getAllSpecies(pack)}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
});
