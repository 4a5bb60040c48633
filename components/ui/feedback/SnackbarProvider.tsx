import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { radii, spacing } from '@/lib/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from './useAnnouncement';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;
/** Keeps the snackbar above a tab bar or a footer. */
const BOTTOM_OFFSET = 72;

interface SnackbarApi {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

interface SnackbarMessage {
  text: string;
  isError: boolean;
}

const SnackbarContext = createContext<SnackbarApi | null>(null);

export function useSnackbar(): SnackbarApi {
  const snackbar = useContext(SnackbarContext);
  if (!snackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  return snackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const snackbar = useMemo<SnackbarApi>(
    () => ({
      showSuccess: (text) => {
        setMessage({ text, isError: false });
        void notificationAsync(NotificationFeedbackType.Success);
      },
      showError: (text) => {
        setMessage({ text, isError: true });
        void notificationAsync(NotificationFeedbackType.Error);
      },
    }),
    [],
  );

  return (
    <SnackbarContext value={snackbar}>
      {children}
      {message && <MessageBar key={message.text} {...message} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
}

function MessageBar({ text, isError, onDismiss }: SnackbarMessage & { onDismiss: () => void }) {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  useAnnouncement(text);

  return (
    <Snackbar
      visible
      pointerEvents="none"
      duration={isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: keyboardHeight + BOTTOM_OFFSET }}
      style={styles.snackbar}
    >
      <View style={styles.content}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="surface" />
        <Text variant="label" color="surface" style={styles.text}>
          {text}
        </Text>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.button },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
