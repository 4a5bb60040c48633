import Ionicons from '@expo/vector-icons/Ionicons';
import { I18nManager, StyleSheet } from 'react-native';

import { type ForegroundColor, getForegroundColor, useAppTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON = /-(back|forward)|^(log-out|send|arrow-undo|arrow-redo)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon. Icons that point along the reading direction are mirrored in Arabic. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  const theme = useAppTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(theme, color)}
      style={I18nManager.isRTL && DIRECTIONAL_ICON.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
