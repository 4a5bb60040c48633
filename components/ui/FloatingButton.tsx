import { StyleSheet } from 'react-native';

import { shadows, spacing } from '@/lib/theme';

import type { Action } from './Action';
import { Button } from './Button';

/** The bottom padding that keeps a list's last row clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton(action: Action) {
  return <Button icon="add" {...action} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    minHeight: 54,
    paddingHorizontal: 20,
    borderRadius: 16,
    boxShadow: shadows.raised,
  },
});
