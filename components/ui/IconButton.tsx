import { StyleSheet } from 'react-native';

import { type ForegroundColor, radii, shadows, sizes, useAppTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  /** Draws the icon on a raised disc, as in a tab screen's header. */
  isRaised?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', isRaised }: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        isRaised && { backgroundColor: colors.surface, boxShadow: shadows.card },
      ]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
