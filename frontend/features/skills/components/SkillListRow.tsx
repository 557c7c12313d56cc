import { memo } from 'react';

import AppText from '../../../components/AppText';
import { useActivePack } from '../../../context/PackContext';
import type { Skill } from '../../../data/schema/skill';
import { findPartnerSpecies } from '../skillHolders';
import SkillRow from './SkillRow';
import SkillSummary from './SkillSummary';

type Props = {
  skill: Skill;
};

/** A row of the Skills screen, where a partner skill also names its species. */
function SkillListRow({ skill }: Props) {
  const { pack, texts } = useActivePack();
  const species = skill.kind === 'partner' && findPartnerSpecies(pack, skill.id);

  return (
    <SkillRow
      skill={skill}
      variant="card"
      subtitle={
        <>
          {species && (
            <AppText variant="smallBold" color="textMuted">
              {texts.getName(species)}
            </AppText>
          )}
          <SkillSummary skill={skill} />
        </>
      }
    />
  );
}

export default memo(SkillListRow);
