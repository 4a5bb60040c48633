import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useAppTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'info', size = 40 }: IconDiscProps) {
  const { tones } = useAppTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
