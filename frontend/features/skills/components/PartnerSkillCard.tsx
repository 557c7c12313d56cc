import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SegmentedControl from '../../../components/SegmentedControl';
import StatTile from '../../../components/StatTile';
import TileGrid from '../../../components/TileGrid';
import { PARTNER_RANK_COUNT, type PartnerSkill } from '../../../data/schema/skill';
import { dependsOnRank, getEffectsAtRank, getValueAtRank } from '../partnerRanks';
import EffectList from './EffectList';

type Props = {
  skill: PartnerSkill;
};

export default function PartnerSkillCard({ skill }: Props) {
  const { t } = useTranslation();
  const [selectedRank, setSelectedRank] = useState(0);
  const { cooldownByRank, durationByRank } = skill;
  const rankOptions = range(PARTNER_RANK_COUNT).map((rank) => ({
    value: String(rank),
    label: t('common.level', { level: rank + 1 }),
  }));

  function formatSeconds(secondsByRank: number[]): string {
    return t('effects.values.seconds', { value: getValueAtRank(secondsByRank, selectedRank) });
  }

  return (
    <Card title={t('skills.effectsTitle')}>
      {dependsOnRank(skill) && (
        <>
          <SegmentedControl
            options={rankOptions}
            selectedValue={String(selectedRank)}
            onChange={(rank) => setSelectedRank(Number(rank))}
          />
          <AppText variant="caption" color="textMuted">
            {t('skills.levelHint')}
          </AppText>
        </>
      )}
      <EffectList effects={getEffectsAtRank(skill, selectedRank)} />
      {cooldownByRank && (
        <TileGrid>
          <StatTile label={t('skills.cooldown')} value={formatSeconds(cooldownByRank)} />
          {durationByRank && (
            <StatTile label={t('skills.duration')} value={formatSeconds(durationByRank)} />
          )}
        </TileGrid>
      )}
    </Card>
  );
}
