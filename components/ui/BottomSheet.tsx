import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '@/lib/theme';

import { Text } from './Text';

const ENTER_DURATION_MS = 200;
const ENTER_DISTANCE = 160;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fills the screen's height, for a list that needs a bounded parent. */
  isFullHeight?: boolean;
}

/** A sheet that is open while mounted. Its children render in a portal, outside the screen. */
export function BottomSheet({ title, onClose, children, isFullHeight }: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTER_DISTANCE, 0] });

  useEffect(() => {
    Keyboard.dismiss();
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  // The newest subscription wins, so subscribing again would take the key from a sheet on top.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View aria-modal testID="bottom-sheet" style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: progress }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.actions.close')}
            onPress={onClose}
            style={styles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Animated.View
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              {
                backgroundColor: colors.surface,
                paddingBottom: insets.bottom + spacing.sm,
                transform: [{ translateY }],
              },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 10, borderRadius: radii.pill },
  title: { paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: spacing.sm },
});
