import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { joinDetails } from '../../../utils/joinDetails';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import { getFormLabel, getNumberLabel } from '../../catalog/creatureLabels';

type Props = {
  creature: Creature;
};

export default function CreatureHero({ creature }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();

  return (
    <DetailHero
      tone={creature.elements[0] ?? 'Normal'}
      portrait={<CreaturePortrait creature={creature} size={HERO_PORTRAIT_SIZE} isOnElementColor />}
      overline={joinDetails(
        getNumberLabel(t, creature),
        creature.isBoss && getFormLabel(t, pack, creature),
      )}
      title={texts.getName(creature)}
    >
      {creature.elements.map((element) => (
        <Badge
          key={element}
          tone="plain"
          glyph={ELEMENT_GLYPHS[element]}
          label={texts.getElementName(element)}
        />
      ))}
      <Badge tone="plain" label={t('creatures.rarity', { rarity: creature.rarity })} />
      <Badge tone="plain" label={t('creatures.size', { size: creature.size })} />
      {creature.isNocturnal && <Badge tone="plain" label={t('creatures.nocturnal')} />}
    </DetailHero>
  );
}
