import Badge from '../../../components/Badge';
import type { ElementType } from '../../../constants/game';
import { ELEMENT_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';

type Props = {
  element: ElementType;
  isLabelHidden?: boolean;
};

export default function ElementBadge({ element, isLabelHidden }: Props) {
  const { texts } = useActivePack();

  return (
    <Badge
      label={texts.getElementName(element)}
      tone={element}
      glyph={ELEMENT_GLYPHS[element]}
      isLabelHidden={isLabelHidden}
    />
  );
}
