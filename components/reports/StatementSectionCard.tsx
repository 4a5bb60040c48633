import { AmountText, KeyValueRow, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { StatementSection } from '@/store/api';

import { type LedgerLinkParams, openLedger } from './openLedger';

interface StatementSectionCardProps {
  title: string;
  totalLabel: string;
  section: StatementSection;
  ledgerParams: LedgerLinkParams;
}

export function StatementSectionCard({
  title,
  totalLabel,
  section,
  ledgerParams,
}: StatementSectionCardProps) {
  const { formatIdentifier } = useFormatter();

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {section.rows.map(({ accountId, code, name, amount }) => (
          <ListRow
            key={accountId ?? name}
            title={name}
            subtitle={code && formatIdentifier(code)}
            trailing={<AmountText amount={amount} variant="body" hideCurrency />}
            onPress={accountId ? () => openLedger(accountId, ledgerParams) : undefined}
          />
        ))}
        <KeyValueRow label={totalLabel} value={<AmountText amount={section.total} />} />
      </RowGroup>
    </>
  );
}
