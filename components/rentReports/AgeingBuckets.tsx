import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui';
import { chartColors, useAppTheme } from '@/lib/theme';
import type { AgeingRow, AgeingTotals } from '@/store/api';

import { FigureRow } from './FigureRow';

interface AgeingBucketsProps {
  amounts: AgeingRow | AgeingTotals;
  hidesEmptyBuckets?: boolean;
}

/** Overdue amounts by age, as a bar with its legend. */
export function AgeingBuckets({ amounts, hidesEmptyBuckets }: AgeingBucketsProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const total = Big(amounts.amount);
  const describeRange = (firstDay: number, lastDay: number) =>
    t('rentReports.ageing.bucketUpTo', { firstDay, lastDay });
  const allBuckets = [
    { amount: amounts.overdueUpTo30, label: describeRange(1, 30), color: chartColors.primary },
    { amount: amounts.overdueUpTo60, label: describeRange(31, 60), color: chartColors.warning },
    { amount: amounts.overdueUpTo90, label: describeRange(61, 90), color: tones.accent.foreground },
    {
      amount: amounts.overdueOver90,
      label: t('rentReports.ageing.bucketOver', { dayCount: 90 }),
      color: tones.danger.foreground,
    },
  ];
  const buckets = allBuckets.filter(({ amount }) => !hidesEmptyBuckets || Big(amount).gt(0));

  return (
    <>
      <ProgressBar
        label={t('rentReports.ageing.title')}
        segments={buckets.map(({ amount, color }) => ({
          color,
          fraction: total.gt(0) ? Big(amount).div(total).toNumber() : 0,
        }))}
      />
      {buckets.map(({ amount, label, color }) => (
        <FigureRow key={label} label={label} amount={amount} markerColor={color} />
      ))}
    </>
  );
}
