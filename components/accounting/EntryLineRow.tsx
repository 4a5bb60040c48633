import Big from 'big.js';
import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { JournalLineResponse } from '@/store/api';

import { BalanceText } from './BalanceText';

export function EntryLineRow({ line }: { line: JournalLineResponse }) {
  const { formatIdentifier, joinDetails } = useFormatter();

  return (
    <ListRow
      title={line.accountName}
      subtitle={joinDetails(formatIdentifier(line.accountCode), line.partyName, line.buildingName)}
      trailing={<BalanceText balance={Big(line.debit).minus(line.credit).toFixed()} />}
      onPress={() => router.push(`/accounts/${line.accountId}`)}
    />
  );
}
