import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui';
import type { TenantStatement } from '@/store/api';

import { FigureRow } from './FigureRow';
import { TotalCard } from './TotalCard';

const FIGURES = ['openingBalance', 'debit', 'credit', 'depositHeld'] as const;

export function StatementSummary({ statement }: { statement: TenantStatement }) {
  const { t } = useTranslation();
  const balance = Big(statement.closingBalance);
  const labelKey = balance.lt(0) ? 'creditOn' : 'balanceOn';

  return (
    <TotalCard
      label={t(`rentReports.statement.${labelKey}`, { date: statement.dateTo })}
      amount={balance.abs().toFixed()}
      color={balance.gt(0) ? 'danger' : 'text'}
    >
      <Divider />
      {FIGURES.map((name) => (
        <FigureRow key={name} label={t(`rentReports.statement.${name}`)} amount={statement[name]} />
      ))}
    </TotalCard>
  );
}
