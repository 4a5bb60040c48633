import { createFormatter } from '@/lib/format';
import { createI18n } from '@/lib/i18n';
import type { Language } from '@/lib/i18n/language';
import type { ActionItem, CompanyResponse } from '@/store/api';

export type ReminderItem = ActionItem & { kind: 'arrears' | 'bounced_cheque' | 'ending_lease' };

export function hasReminder(item: ActionItem): item is ReminderItem {
  if (item.kind === 'bounced_cheque') return item.chequeDirection === 'in' && !!item.partyName;
  return item.kind === 'arrears' || item.kind === 'ending_lease';
}

/** Builds the message in the tenant's `language`, which can differ from the app's. */
export function buildReminderMessage(
  item: ReminderItem,
  company: CompanyResponse,
  language: Language,
): string {
  const { country, currency, currencyDecimals } = company;
  const formatter = createFormatter({ language, country, currency, currencyDecimals });
  const { t } = createI18n(formatter);

  return [
    t('home.reminder.greeting', { name: item.partyName }),
    t(`home.reminder.messages.${item.kind}`, {
      amount: item.amount,
      date: item.date,
      number: item.chequeNumber,
      unit: item.unitCode,
      building: item.buildingName,
    }),
    t('home.reminder.closing', { company: formatter.getLocalizedName(company) }),
  ].join('\n\n');
}
