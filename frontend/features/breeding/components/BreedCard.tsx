import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import TextLink from '../../../components/TextLink';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { openBreeding, useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRankedPairs } from '../hooks/useRankedPairs';
import { getPairKey } from '../parentPairs';
import ParentPairRow from './ParentPairRow';
import RestrictionNotice from './RestrictionNotice';

const TOP_PAIR_COUNT = 5;

type Props = {
  species: Creature;
  /** Whether the card is on the screen of a boss form of `species`. */
  isBossForm: boolean;
};

export default function BreedCard({ species, isBossForm }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const navigation = useAppNavigation();
  const pairs = useRankedPairs(species.id);

  return (
    <Card
      title={t('breeding.cardTitle', { name: texts.getName(species) })}
      accessory={
        pairs.length > 0 && (
          <TextLink
            label={t('breeding.pairCount', { count: pairs.length })}
            onPress={() => openBreeding(navigation, { mode: 'parents', creatureId: species.id })}
          />
        )
      }
    >
      {isBossForm && <Notice message={t('breeding.bossForm')} />}
      <RestrictionNotice species={species} />
      {pairs.slice(0, TOP_PAIR_COUNT).map((pair) => (
        <ParentPairRow key={getPairKey(pair)} pair={pair} />
      ))}
    </Card>
  );
}
