import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import ElementFilterChip from '../../catalog/components/ElementFilterChip';
import type { SkillQuery } from '../skillQuery';
import SkillKindSelector from './SkillKindSelector';

type Props = {
  query: SkillQuery;
  onChange: (query: SkillQuery) => void;
};

export default function SkillsToolbar({ query, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Toolbar>
      <SearchField
        placeholder={t('skills.search')}
        value={query.text}
        onChangeText={(text) => onChange({ ...query, text })}
      />
      <SkillKindSelector
        selectedKind={query.kind}
        onChange={(kind) => onChange({ ...query, kind })}
      />
      <ChipBar>
        <ElementFilterChip
          selectedElements={query.elements}
          onChange={(elements) => onChange({ ...query, elements })}
        />
        {query.kind !== 'partner' && (
          <Chip
            role="checkbox"
            icon="swap-vertical"
            label={t('skills.strongestFirst')}
            isSelected={query.isStrongestFirst}
            onPress={() => onChange({ ...query, isStrongestFirst: !query.isStrongestFirst })}
          />
        )}
      </ChipBar>
    </Toolbar>
  );
}
