import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import { getSpeciesId } from '../../../data/species';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { countOccurrences } from '../../../utils/counts';
import CreatureRow from '../../catalog/components/CreatureRow';
import type { Counter } from '../counters';
import { type Matchup, rateAdvantage } from '../matchup';

type Props = {
  suggestedTeam: readonly Counter[];
  onAccept: (species: Creature[]) => void;
  onClose: () => void;
};

export default function TeamSuggestionSheet({ suggestedTeam, onAccept, onClose }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();

  function getTitle(species: Creature, qty: number): string {
    const name = texts.getName(species);
    return qty > 1 ? t('common.nameWithQuantity', { name, qty }) : name;
  }

  function getReason({ boss, advantage, dealtMultiplier, takenMultiplier }: Matchup): string {
    return t(`bossTeam.suggestion.reasons.${rateAdvantage(advantage)}`, {
      boss: texts.getName(getRecord(pack, 'creatures', getSpeciesId(boss))),
      dealtMultiplier,
      takenMultiplier,
    });
  }

  function acceptSuggestion() {
    onAccept(suggestedTeam.map(({ species }) => species));
    onClose();
  }

  function openCreature({ id }: Creature) {
    onClose();
    navigation.push('CreatureDetail', { creatureId: id });
  }

  return (
    <Sheet
      title={t('bossTeam.suggestion.title')}
      onClose={onClose}
      footer={<Button label={t('bossTeam.suggestion.accept')} onPress={acceptSuggestion} />}
    >
      <AppText variant="small" color="textMuted">
        {t('bossTeam.suggestion.method')}
      </AppText>
      {Array.from(countOccurrences(suggestedTeam), ([{ species, bestMatchup }, qty]) => (
        <CreatureRow
          key={species.id}
          variant="card"
          creature={species}
          title={getTitle(species, qty)}
          subtitle={getReason(bestMatchup)}
          onPress={() => openCreature(species)}
        />
      ))}
    </Sheet>
  );
}
