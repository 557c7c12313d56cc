import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import Checkbox from '../../../components/Checkbox';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { useIsDone } from '../../progress/progressStore';
import { useCatchCountEditor } from '../hooks/useCatchCountEditor';

type Props = {
  species: Creature;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export default function CaughtCheckbox({ species, style, children }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const isCaught = useIsDone('creature', species.id);
  const changeCatchCount = useCatchCountEditor();

  return (
    <Checkbox
      label={t('progress.toggle.creature', { name: texts.getName(species) })}
      isChecked={isCaught}
      onChange={(isChecked) => changeCatchCount(species.id, isChecked ? 1 : 0)}
      style={style}
    >
      {children}
    </Checkbox>
  );
}
