import { useMemo, useState } from 'react';

import NoResults from '../../../components/NoResults';
import VirtualList from '../../../components/VirtualList';
import SkillListRow from '../components/SkillListRow';
import SkillsToolbar from '../components/SkillsToolbar';
import { useWordingContext } from '../hooks/useWordingContext';
import { EMPTY_SKILL_QUERY, getSkillIndex, querySkills } from '../skillQuery';

export default function SkillsScreen() {
  const skillIndex = getSkillIndex(useWordingContext());
  const [query, setQuery] = useState(EMPTY_SKILL_QUERY);
  const skills = useMemo(() => querySkills(skillIndex, query), [skillIndex, query]);

  return (
    <>
      <SkillsToolbar query={query} onChange={setQuery} />
      <VirtualList
        data={skills}
        scrollResetKey={query}
        keyExtractor={(skill) => skill.id}
        renderItem={({ item }) => <SkillListRow skill={item} />}
        ListEmptyComponent={<NoResults onReset={() => setQuery(EMPTY_SKILL_QUERY)} />}
      />
    </>
  );
}
