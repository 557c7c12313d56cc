import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import WrapRow from '../../../components/WrapRow';
import { SPACING } from '../../../constants/theme';
import type { Effect } from '../../../data/schema/skill';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinDetails } from '../../../utils/joinDetails';
import type { EffectLink } from '../effectLinks';
import { describeEffect } from '../effectText';
import { useWordingContext } from '../hooks/useWordingContext';

type Props = {
  effect: Effect;
};

export default function EffectRow({ effect }: Props) {
  const context = useWordingContext();
  const navigation = useAppNavigation();
  const { label, value, isHarmful, qualifiers, links } = describeEffect(context, effect);

  function openLink({ table, id }: EffectLink): void {
    switch (table) {
      case 'creatures':
        return navigation.push('CreatureDetail', { creatureId: id });
      case 'items':
        return navigation.push('ItemDetail', { itemId: id });
      case 'structures':
        return navigation.push('StructureDetail', { structureId: id });
      case 'skills':
        return navigation.push('SkillDetail', { skillId: id });
    }
  }

  return (
    <View>
      <View accessible style={styles.row}>
        <View style={styles.labels}>
          <AppText>{label}</AppText>
          {qualifiers.length > 0 && (
            <AppText variant="small" color="textMuted">
              {joinDetails(...qualifiers)}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="bodyBold" color={isHarmful ? 'danger' : 'success'}>
            {value}
          </AppText>
        )}
      </View>
      {links.length > 0 && (
        <WrapRow>
          {links.map((link) => (
            <Chip
              key={link.id}
              label={link.name}
              trailingIcon="chevron-forward"
              onPress={() => openLink(link)}
            />
          ))}
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
});
