import type { IconName } from '@/components/ui';
import type { TranslationKey } from '@/lib/i18n';
import type { PermissionScreen } from '@/lib/permissions';
import type { Tone } from '@/lib/theme';

interface ReportLink {
  /** The route below `/reports/`. */
  name: string;
  titleKey: TranslationKey;
  descriptionKey: TranslationKey;
  icon: IconName;
}

interface ReportGroup {
  titleKey: TranslationKey;
  /** The screen that a member must be able to view. */
  screen: PermissionScreen;
  tone: Tone;
  reports: ReportLink[];
}

/** The sections of the Reports screen. */
export const REPORT_GROUPS: ReportGroup[] = [
  {
    titleKey: 'rentReports.title',
    screen: 'payments',
    tone: 'success',
    reports: [
      {
        name: 'tenant-statement',
        titleKey: 'rentReports.statement.title',
        descriptionKey: 'rentReports.statement.description',
        icon: 'person-outline',
      },
      {
        name: 'ageing',
        titleKey: 'rentReports.ageing.title',
        descriptionKey: 'rentReports.ageing.description',
        icon: 'hourglass-outline',
      },
      {
        name: 'rent-roll',
        titleKey: 'rentReports.rentRoll.title',
        descriptionKey: 'rentReports.rentRoll.description',
        icon: 'business-outline',
      },
    ],
  },
  {
    titleKey: 'cheques.title',
    screen: 'cheques',
    tone: 'warning',
    reports: [
      {
        name: 'cheques-on-hand',
        titleKey: 'rentReports.chequesOnHand.title',
        descriptionKey: 'rentReports.chequesOnHand.description',
        icon: 'wallet-outline',
      },
    ],
  },
  {
    titleKey: 'accounting.title',
    screen: 'accounting',
    tone: 'info',
    reports: [
      {
        name: 'trial-balance',
        titleKey: 'reports.trialBalance.title',
        descriptionKey: 'reports.trialBalance.description',
        icon: 'scale-outline',
      },
      {
        name: 'account-statement',
        titleKey: 'reports.accountStatement.title',
        descriptionKey: 'reports.accountStatement.description',
        icon: 'list-outline',
      },
      {
        name: 'income-statement',
        titleKey: 'reports.incomeStatement.title',
        descriptionKey: 'reports.incomeStatement.description',
        icon: 'stats-chart-outline',
      },
      {
        name: 'balance-sheet',
        titleKey: 'reports.balanceSheet.title',
        descriptionKey: 'reports.balanceSheet.description',
        icon: 'layers-outline',
      },
    ],
  },
];
