import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import WrapRow from '../../../components/WrapRow';
import { ELEMENTS } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import { getSpeciesId } from '../../../data/species';
import CreatureRow from '../../catalog/components/CreatureRow';
import { getDamageMultiplier } from '../../catalog/elementMatchups';
import MultiplierRow from './MultiplierRow';

type Props = {
  bosses: readonly Creature[];
  selectedBoss: Creature;
  onSelect: (boss: Creature) => void;
};

/** Shows the weaknesses of a boss. In a fight with several bosses, it also switches between them. */
export default function BossCard({ bosses, selectedBoss, onSelect }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const { elementChart } = pack.getTable('rules');
  const weaknesses = ELEMENTS.map((element) => ({
    element,
    multiplier: getDamageMultiplier(elementChart, element, selectedBoss.elements),
  })).filter(({ multiplier }) => multiplier > 1);

  return (
    <Card>
      {bosses.length > 1 && (
        <>
          <AppText variant="small" color="textMuted">
            {t('bossTeam.severalBosses')}
          </AppText>
          <WrapRow>
            {bosses.map((boss) => (
              <Chip
                key={boss.id}
                role="radio"
                label={texts.getName(getRecord(pack, 'creatures', getSpeciesId(boss)))}
                isSelected={boss === selectedBoss}
                onPress={() => onSelect(boss)}
              />
            ))}
          </WrapRow>
        </>
      )}
      <CreatureRow
        creature={selectedBoss}
        subtitle={
          weaknesses.length > 0 ? (
            <MultiplierRow label={t('creatures.matchups.weakTo')} multipliers={weaknesses} />
          ) : (
            t('bossTeam.noWeakness')
          )
        }
      />
    </Card>
  );
}
