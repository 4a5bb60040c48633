import type { IconName } from '@/components/ui';
import type { Tone } from '@/lib/theme';
import type { AccountResponse } from '@/store/api';

export const ACCOUNT_TYPES = ['asset', 'liability', 'equity', 'income', 'expense'] as const;

export const ACCOUNT_TYPE_STYLES: Record<AccountResponse['type'], { icon: IconName; tone: Tone }> =
  {
    asset: { icon: 'wallet-outline', tone: 'info' },
    liability: { icon: 'card-outline', tone: 'warning' },
    equity: { icon: 'pie-chart-outline', tone: 'accent' },
    income: { icon: 'arrow-down-circle-outline', tone: 'success' },
    expense: { icon: 'arrow-up-circle-outline', tone: 'danger' },
  };
