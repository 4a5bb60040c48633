import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet, Button, SegmentedTabs, Text, useSnackbar } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDeviceServices } from '@/lib/device';
import { useFormatter } from '@/lib/format';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/language';
import { radii, spacing, useAppTheme } from '@/lib/theme';

import { buildReminderMessage, type ReminderItem } from './reminderMessage';

const DIRECTIONS = { ar: 'rtl', en: 'ltr' } as const;

interface ReminderSheetProps {
  item: ReminderItem;
  onClose: () => void;
}

/** Previews a message to the tenant, and hands it to the phone's share sheet. */
export function ReminderSheet({ item, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { company } = useActiveCompany();
  const { shareText } = useDeviceServices();
  const { showError } = useSnackbar();
  const [language, setLanguage] = useState(useFormatter().language);
  const direction = DIRECTIONS[language];
  const message = useMemo(
    () => buildReminderMessage(item, company, language),
    [item, company, language],
  );

  async function shareMessage() {
    try {
      await shareText(message);
      onClose();
    } catch {
      showError(t('home.reminder.failure'));
    }
  }

  return (
    <BottomSheet title={t('home.reminder.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <SegmentedTabs
          options={LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={setLanguage}
        />
        <View style={[styles.message, { backgroundColor: colors.background, direction }]}>
          <Text selectable style={{ writingDirection: direction }}>
            {message}
          </Text>
        </View>
        <Button
          icon="share-outline"
          label={t('home.reminder.action')}
          isAvailableOffline
          onPress={shareMessage}
        />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { padding: spacing.lg, borderRadius: radii.card },
});
