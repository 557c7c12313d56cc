import { StyleSheet, View } from 'react-native';

import { RADIUS, type ToneName } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import Icon, { type IconName } from './Icon';

type Props = {
  icon: IconName;
  tone?: ToneName;
  size?: number;
};

export default function IconWell({ icon, tone = 'muted', size = 40 }: Props) {
  const { surface, text } = useTheme().tones[tone];

  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor: surface }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
