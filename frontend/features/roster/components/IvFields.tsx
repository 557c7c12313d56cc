import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormTextField from '../../../components/FormTextField';
import { SPACING } from '../../../constants/theme';
import type { IvForm } from '../hooks/useIvForm';
import { IV_STATS, MAX_IV } from '../individual';

type Props = {
  control: IvForm['control'];
};

export default function IvFields({ control }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {IV_STATS.map((stat) => (
        <View key={stat} style={styles.field}>
          <FormTextField
            control={control}
            name={stat}
            label={t(`catalog.stats.${stat}`)}
            placeholder={`0–${MAX_IV}`}
            inputMode="numeric"
            maxLength={String(MAX_IV).length}
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
