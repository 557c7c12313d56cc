import { StyleSheet, View } from 'react-native';

import { SPACING, type ToneName } from '../constants/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconWell from './IconWell';

type Props = {
  icon: IconName;
  tone: ToneName;
  title: string;
  message: string;
};

/** Introduces a form or an offer. It is low enough to stay visible above the keyboard. */
export default function IconHeader({ icon, tone, title, message }: Props) {
  return (
    <View style={styles.header}>
      <IconWell icon={icon} tone={tone} size={60} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
