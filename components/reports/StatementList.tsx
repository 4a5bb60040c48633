import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AmountText,
  GroupedCell,
  KeyValueRow,
  ListRow,
  type QueryResult,
  ScrollList,
  SectionHeader,
} from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { StatementRow, StatementSection } from '@/store/api';

import { type LedgerLinkParams, openLedger } from './openLedger';

interface LabeledSection extends StatementSection {
  title: string;
  totalLabel: string;
}

type StatementItem =
  | { type: 'title' | 'total'; section: LabeledSection }
  | { type: 'account'; row: StatementRow; isFirst: boolean };

interface StatementListProps {
  query: QueryResult<unknown>;
  header: ReactNode;
  sections: LabeledSection[];
  ledgerParams: LedgerLinkParams;
  footer?: ReactNode;
}

/** A financial statement: a card of accounts and their total for each section. */
export function StatementList({ sections, ledgerParams, ...listProps }: StatementListProps) {
  const { formatIdentifier } = useFormatter();
  const items = sections.flatMap((section): StatementItem[] => [
    { type: 'title', section },
    ...section.rows.map((row, index) => ({ type: 'account' as const, row, isFirst: index === 0 })),
    { type: 'total', section },
  ]);

  function renderItem(item: StatementItem) {
    if (item.type === 'account') {
      const { accountId, code, name, amount } = item.row;
      return (
        <GroupedCell isFirst={item.isFirst} isLast={false}>
          <ListRow
            title={name}
            subtitle={code && formatIdentifier(code)}
            trailing={<AmountText amount={amount} variant="body" hideCurrency />}
            onPress={accountId ? () => openLedger(accountId, ledgerParams) : undefined}
          />
        </GroupedCell>
      );
    }

    const { title, totalLabel, rows, total } = item.section;
    return (
      <View style={styles.spacing}>
        {item.type === 'title' ? (
          <SectionHeader title={title} />
        ) : (
          <GroupedCell isFirst={rows.length === 0} isLast>
            <KeyValueRow label={totalLabel} value={<AmountText amount={total} />} />
          </GroupedCell>
        )}
      </View>
    );
  }

  return (
    <ScrollList
      {...listProps}
      items={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
    />
  );
}

const styles = StyleSheet.create({
  spacing: { paddingBottom: spacing.md },
});
