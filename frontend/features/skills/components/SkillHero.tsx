import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import TonedPortrait from '../../../components/TonedPortrait';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';
import type { Skill } from '../../../data/schema/skill';
import { getSkillAppearance } from '../skillAppearance';

type Props = {
  skill: Skill;
};

export default function SkillHero({ skill }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const { glyph, tone } = getSkillAppearance(skill);

  return (
    <DetailHero
      tone={tone}
      portrait={<TonedPortrait glyph={glyph} tone={tone} size={HERO_PORTRAIT_SIZE} isOnTone />}
      overline={t(`skills.kindTitles.${skill.kind}`)}
      title={texts.getName(skill)}
    >
      {skill.element && (
        <Badge
          tone="plain"
          glyph={ELEMENT_GLYPHS[skill.element]}
          label={texts.getElementName(skill.element)}
        />
      )}
      {skill.kind === 'active' && skill.category && (
        <Badge tone="plain" label={t(`skills.categories.${skill.category}`)} />
      )}
      {skill.kind === 'passive' && (
        <>
          {skill.rank < 0 && <Badge tone="plain" label={t('skills.harmful')} />}
          <Badge tone="plain" label={t('skills.tier', { rank: Math.abs(skill.rank) })} />
        </>
      )}
    </DetailHero>
  );
}
