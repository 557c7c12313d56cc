import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { showToast } from '../../../components/overlay/overlayStore';
import Sheet from '../../../components/Sheet';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import { getSpeciesId } from '../../../data/species';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import CreatureRow from '../../catalog/components/CreatureRow';
import type { Counter } from '../counters';
import { type Matchup, rateAdvantage } from '../matchup';
import { saveTeam } from '../teamsStore';

type Props = {
  encounterId: string;
  suggestedTeam: readonly Counter[];
  onClose: () => void;
};

export default function TeamSuggestionSheet({ encounterId, suggestedTeam, onClose }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();

  function getReason({ boss, advantage, dealtMultiplier, takenMultiplier }: Matchup): string {
    return t(`bossTeam.suggestion.reasons.${rateAdvantage(advantage)}`, {
      boss: texts.getName(getRecord(pack, 'creatures', getSpeciesId(boss))),
      dealtMultiplier,
      takenMultiplier,
    });
  }

  function acceptSuggestion() {
    const creatureIds = suggestedTeam.map(({ species }) => species.id);
    saveTeam(encounterId, creatureIds);
    onClose();
    showToast({ message: t('bossTeam.suggestion.saved') });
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
      {suggestedTeam.map(({ species, bestMatchup }, slotIndex) => (
        <CreatureRow
          key={slotIndex}
          variant="card"
          creature={species}
          subtitle={getReason(bestMatchup)}
          onPress={() => openCreature(species)}
        />
      ))}
    </Sheet>
  );
}
