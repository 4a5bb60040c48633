import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceText } from '@/components/accounting/BalanceText';
import { Figure } from '@/components/accounting/Figure';
import { FigureGroup } from '@/components/accounting/FigureGroup';
import { Text } from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { ControlDifference } from '@/store/api';

/** A control account whose balance in the file differs from that of the leases. */
export function ControlDifferenceRow({ account }: { account: ControlDifference }) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <Text variant="bodyStrong">{account.name}</Text>
      <FigureGroup>
        <Figure label={t('imports.differences.file')}>
          <BalanceText balance={account.fileBalance} variant="caption" />
        </Figure>
        <Figure label={t('imports.differences.leases')}>
          <BalanceText balance={account.leaseBalance} variant="caption" />
        </Figure>
        <Figure label={t('accounting.entry.difference')}>
          <BalanceText balance={account.difference} variant="captionStrong" />
        </Figure>
      </FigureGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
