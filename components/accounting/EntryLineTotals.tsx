import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText, GroupedCell } from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { JournalLineResponse } from '@/store/api';

import { sumLines } from './entrySchema';
import { Figure } from './Figure';
import { FigureGroup } from './FigureGroup';

/** The last cell of the card of an entry's lines. */
export function EntryLineTotals({ lines }: { lines: JournalLineResponse[] }) {
  const { t } = useTranslation();
  const { debit, credit, difference } = sumLines(lines);

  return (
    <GroupedCell isFirst={lines.length === 0} isLast>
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
    </GroupedCell>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
