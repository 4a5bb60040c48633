import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText, ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { JournalLineResponse } from '@/store/api';

import { BalanceText } from './BalanceText';
import { sumLines } from './entrySchema';
import { Figure } from './Figure';
import { FigureGroup } from './FigureGroup';

export function EntryLines({ lines }: { lines: JournalLineResponse[] }) {
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const { debit, credit, difference } = sumLines(lines);

  return (
    <RowGroup>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.accountName}
          subtitle={joinDetails(
            formatIdentifier(line.accountCode),
            line.partyName,
            line.buildingName,
          )}
          trailing={<BalanceText balance={Big(line.debit).minus(line.credit).toFixed()} />}
          onPress={() => router.push(`/accounts/${line.accountId}`)}
        />
      ))}
      <FigureGroup style={styles.totals}>
        <Figure label={t('accounting.debits')}>
          <AmountText amount={debit.toFixed()} hideCurrency />
        </Figure>
        <Figure label={t('accounting.credits')}>
          <AmountText amount={credit.toFixed()} hideCurrency />
        </Figure>
        {!difference.eq(0) && (
          <Figure label={t('accounting.entry.difference')}>
            <AmountText amount={difference.abs().toFixed()} hideCurrency color="danger" />
          </Figure>
        )}
      </FigureGroup>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
