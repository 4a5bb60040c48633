import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '@/lib/theme';

import { useAnnouncement } from './feedback/useAnnouncement';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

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

  useBackHandler(onClose);
  useAnnouncement(title);

  return (
    <Overlay>
      <View
        aria-modal
        testID="bottom-sheet"
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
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
          // The keyboard covers the bottom inset, which the sheet already pads.
          keyboardVerticalOffset={-insets.bottom}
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 10, borderRadius: radii.pill },
  title: { paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: spacing.sm },
});
