import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import WrapRow from '../../../components/WrapRow';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';
import type { ElementMultiplier } from '../matchup';

type Props = {
  label: string;
  multipliers: readonly ElementMultiplier[];
};

/** A label followed by badges such as "Water ×1.5". */
export default function MultiplierRow({ label, multipliers }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();

  return (
    <WrapRow>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {multipliers.length === 0 && <Badge label={t('bossTeam.normalDamage')} />}
      {multipliers.map(({ element, multiplier }) => (
        <Badge
          key={element}
          tone={element}
          glyph={ELEMENT_GLYPHS[element]}
          label={t('catalog.multiplier', { element: texts.getElementName(element), multiplier })}
        />
      ))}
    </WrapRow>
  );
}
