import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import WrapRow from '../../../components/WrapRow';
import { ELEMENTS, type ElementType } from '../../../constants/game';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { getDamageMultiplier } from '../../catalog/elementMatchups';

type Matchup = { element: ElementType; multiplier: number };

type Props = {
  creature: Creature;
};

export default function MatchupsCard({ creature }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const { elementChart } = pack.getTable('rules');
  const matchups = ELEMENTS.map((element) => ({
    element,
    multiplier: getDamageMultiplier(elementChart, element, creature.elements),
  }));
  const weaknesses = matchups.filter(({ multiplier }) => multiplier > 1);
  const resistances = matchups.filter(({ multiplier }) => multiplier < 1);

  function renderGroup(title: string, group: Matchup[]) {
    return (
      <>
        <AppText variant="small" color="textMuted">
          {title}
        </AppText>
        <WrapRow>
          {group.map(({ element, multiplier }) => (
            <Badge
              key={element}
              tone={element}
              glyph={ELEMENT_GLYPHS[element]}
              label={t('catalog.multiplier', {
                element: texts.getElementName(element),
                multiplier,
              })}
            />
          ))}
        </WrapRow>
      </>
    );
  }

  return (
    <Card title={t('creatures.matchups.title')}>
      {weaknesses.length > 0 && renderGroup(t('creatures.matchups.weakTo'), weaknesses)}
      {resistances.length > 0 && renderGroup(t('creatures.matchups.resists'), resistances)}
      {weaknesses.length + resistances.length === 0 && (
        <AppText color="textMuted">{t('creatures.matchups.none')}</AppText>
      )}
    </Card>
  );
}
