import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing, useAppTheme } from '@/lib/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  if (useIsOnline()) return null;

  return (
    <View style={[styles.banner, { backgroundColor: tones.neutral.background }]}>
      <Icon name="cloud-offline-outline" color="neutral" />
      <Text role="alert" variant="label" color="neutral" style={styles.text}>
        {t('common.states.offlineBanner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
