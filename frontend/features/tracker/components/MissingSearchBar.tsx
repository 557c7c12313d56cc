import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import SearchField from '../../../components/SearchField';
import Toolbar from '../../../components/Toolbar';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { PROGRESS_KINDS, type ProgressKind } from '../../progress/progress';

type Props = {
  query: string;
  onChangeQuery: (query: string) => void;
  selectedKind: ProgressKind;
  onSelectKind: (kind: ProgressKind) => void;
  onClose: () => void;
};

export default function MissingSearchBar({
  query,
  onChangeQuery,
  selectedKind,
  onSelectKind,
  onClose,
}: Props) {
  const { t } = useTranslation();
  useAndroidBack(onClose);

  return (
    <Toolbar>
      <SearchField
        autoFocus
        placeholder={t('tracker.search')}
        value={query}
        onChangeText={onChangeQuery}
      />
      <ChipBar>
        {PROGRESS_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`tracker.categories.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => onSelectKind(kind)}
          />
        ))}
      </ChipBar>
    </Toolbar>
  );
}
