import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/lib/format';
import { spacing, useAppTheme } from '@/lib/theme';
import { addTagTypes, api } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Shows while the phone is offline, or while stored responses stand in for a silent server. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { formatTimestamp } = useFormatter();
  const dispatch = useAppDispatch();
  const { isOnline, savedAt } = useAppSelector((state) => state.connectivity);
  if (isOnline && savedAt === null) return null;

  return (
    <View style={[styles.banner, { backgroundColor: tones.neutral.background }]}>
      <Icon name="cloud-offline-outline" color="neutral" />
      <View style={styles.texts}>
        <Text role="alert" variant="label" color="neutral">
          {t(isOnline ? 'offline.unreachable' : 'common.states.offlineBanner')}
        </Text>
        {savedAt !== null && (
          <Text variant="caption" color="neutral">
            {t('offline.savedAt', { time: formatTimestamp(savedAt) })}
          </Text>
        )}
      </View>
      {isOnline && (
        <Button
          variant="text"
          label={t('common.actions.retry')}
          onPress={() => dispatch(api.util.invalidateTags([...addTagTypes]))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingVertical: 10 },
});
