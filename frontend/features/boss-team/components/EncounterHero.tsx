import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';
import type { Encounter } from '../../../data/schema/encounter';
import { joinDetails } from '../../../utils/joinDetails';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import { getEncounterSummary } from '../../catalog/creatureLabels';
import { listEncounterElements } from '../encounterQuery';
import { listBosses } from '../matchup';

type Props = {
  encounter: Encounter;
};

export default function EncounterHero({ encounter }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [mainBoss] = listBosses(pack, encounter);
  const { hardMode } = encounter;

  return (
    <DetailHero
      tone={mainBoss.elements[0] ?? 'Normal'}
      portrait={<CreaturePortrait creature={mainBoss} size={HERO_PORTRAIT_SIZE} isOnElementColor />}
      overline={getEncounterSummary(t, encounter)}
      title={texts.getName(encounter)}
    >
      {listEncounterElements(pack, encounter).map((element) => (
        <Badge
          key={element}
          tone="plain"
          glyph={ELEMENT_GLYPHS[element]}
          label={texts.getElementName(element)}
        />
      ))}
      {hardMode && (
        <Badge
          tone="plain"
          label={joinDetails(t('creatures.hardMode'), t('common.level', { level: hardMode.level }))}
        />
      )}
    </DetailHero>
  );
}
