import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBackHandler } from '../useBackHandler';

/** Absorbs touches, iOS's swipe back and Android's back button while mounted. */
export function InteractionBlocker() {
  useBackHandler();
  return (
    <Portal>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </Portal>
  );
}
