import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import Portrait from '../../../components/Portrait';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import type { Skill } from '../../../data/schema/skill';
import { getSkillAppearance } from '../skillAppearance';

type Props = {
  skill: Skill;
};

export default function SkillHero({ skill }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const { colors, tones } = useTheme();
  const { glyph, tone } = getSkillAppearance(skill);
  const portraitTone = { ...tones[tone], surface: colors.surface };

  return (
    <DetailHero
      tone={tone}
      portrait={<Portrait glyph={glyph} tone={portraitTone} size={HERO_PORTRAIT_SIZE} />}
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
