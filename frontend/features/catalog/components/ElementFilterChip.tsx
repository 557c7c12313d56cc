import { useTranslation } from 'react-i18next';

import FilterChip from '../../../components/FilterChip';
import TonedPortrait from '../../../components/TonedPortrait';
import { ELEMENTS, type ElementType } from '../../../constants/game';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';

type Props = {
  selectedElements: readonly ElementType[];
  onChange: (elements: ElementType[]) => void;
};

export default function ElementFilterChip({ selectedElements, onChange }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const options = ELEMENTS.map((element) => ({
    value: element,
    label: texts.getElementName(element),
    leading: <TonedPortrait glyph={ELEMENT_GLYPHS[element]} tone={element} size={36} />,
  }));

  return (
    <FilterChip
      label={t('catalog.element')}
      options={options}
      selectedValues={selectedElements}
      onChange={onChange}
    />
  );
}
