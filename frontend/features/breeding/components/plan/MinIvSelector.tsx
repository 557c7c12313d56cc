import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/Chip';
import type { Ivs } from '../../../roster/individual';
import { listMinIvLabels } from '../../planLabels';
import MinIvSheet from './MinIvSheet';

type Props = {
  minIvs: Ivs;
  onChange: (minIvs: Ivs) => void;
};

/** The chosen minimum IVs and a chip that opens their form. It goes inside a `WrapRow`. */
export default function MinIvSelector({ minIvs, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {listMinIvLabels(t, minIvs).map(({ stat, label }) => (
        <Chip
          key={stat}
          isSelected
          label={label}
          trailingIcon="close"
          onPress={() => onChange(omit(minIvs, [stat]))}
        />
      ))}
      <Chip icon="add" label={t('planner.stats')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <MinIvSheet minIvs={minIvs} onSubmit={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
