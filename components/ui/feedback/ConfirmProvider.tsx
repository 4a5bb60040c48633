import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { radii, spacing, useAppTheme } from '@/lib/theme';

import { Button } from '../Button';
import { Overlay, OverlayHost } from '../Overlay';
import { Text } from '../Text';
import { useAnnouncement } from './useAnnouncement';

export interface Confirmation {
  /** A question that names the record. */
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens the confirm dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback<Confirm>((confirmation) => {
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  }, []);
  useAnnouncement(pending?.title);

  function closeDialog(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {children}
        {pending && (
          <Overlay>
            <Modal
              visible
              testID="confirm-dialog"
              overlayAccessibilityLabel={t('common.actions.close')}
              onDismiss={() => closeDialog(false)}
              contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
            >
              <ScrollView
                style={{ maxHeight: windowHeight / 2 }}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.texts}
              >
                <Text variant="heading" role="heading">
                  {pending.title}
                </Text>
                <Text color="muted">{pending.message}</Text>
              </ScrollView>
              <View style={styles.actions}>
                <Button
                  variant="secondary"
                  label={pending.cancelLabel ?? t('common.actions.cancel')}
                  isAvailableOffline
                  onPress={() => closeDialog(false)}
                  style={styles.action}
                />
                <Button
                  label={pending.confirmLabel}
                  isDestructive={pending.isDestructive}
                  isAvailableOffline
                  onPress={() => closeDialog(true)}
                  style={styles.action}
                />
              </View>
            </Modal>
          </Overlay>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: spacing.sm, margin: spacing.xl, padding: 20, borderRadius: radii.sheet },
  texts: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  action: { flexGrow: 1 },
});
