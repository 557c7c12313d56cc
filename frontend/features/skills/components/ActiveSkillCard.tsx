import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StatTile from '../../../components/StatTile';
import TileGrid from '../../../components/TileGrid';
import WrapRow from '../../../components/WrapRow';
import { useActivePack } from '../../../context/PackContext';
import type { ActiveSkill } from '../../../data/schema/skill';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import ElementBadge from '../../catalog/components/ElementBadge';
import EffectList from './EffectList';

type Props = {
  skill: ActiveSkill;
};

export default function ActiveSkillCard({ skill }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const { formatNumber } = useNumberFormat();
  const { element, power, cooldown, range, effects } = skill;
  const { strongAgainst } = pack.getTable('rules').elementChart;
  const weakElements = element && power > 0 ? strongAgainst[element] : [];

  return (
    <Card title={t('skills.effectsTitle')}>
      <TileGrid>
        <StatTile label={t('skills.power')} value={formatNumber(power)} />
        <StatTile
          label={t('skills.cooldown')}
          value={t('effects.values.seconds', { value: cooldown })}
        />
        <StatTile label={t('skills.range')} value={t('skills.rangeValue', range)} />
      </TileGrid>
      {power > 0 && (
        <AppText>
          {element
            ? t('skills.elementDamage', { element: texts.getElementName(element) })
            : t('skills.plainDamage')}
        </AppText>
      )}
      {effects.length > 0 && <EffectList effects={effects} />}
      {weakElements.length > 0 && (
        <WrapRow>
          <AppText>{t('skills.strongAgainst')}</AppText>
          {weakElements.map((weakElement) => (
            <ElementBadge key={weakElement} element={weakElement} />
          ))}
        </WrapRow>
      )}
    </Card>
  );
}
