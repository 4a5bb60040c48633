import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { chartColors } from '@/lib/theme';
import type { ContractSummary } from '@/store/api';

import { getElapsedFraction, isEndingSoon } from './contractTerm';

export function TermProgressBar({ contract }: { contract: ContractSummary }) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const activeColor = isEndingSoon(contract.endDate, today)
    ? chartColors.warning
    : chartColors.primary;
  const color = contract.status === 'active' ? activeColor : chartColors.neutral;

  return (
    <ProgressBar
      label={t('contracts.termProgress')}
      segments={[{ fraction: getElapsedFraction(contract, today), color }]}
    />
  );
}
