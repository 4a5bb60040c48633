import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { addCalendarDays, addCalendarMonths, getEndDate, getToday, toTimestamp } from '@/lib/dates';
import type { Language } from '@/lib/i18n/language';

const KUWAIT_OFFSET_MINUTES = 180;

const NAMES = {
  en: {
    owner: 'Mariam Saleh',
    technician: 'Ravi Kumar',
    building: 'Jabriya Court',
    bank: 'Gulf Bank',
    bankAccount: 'Rent collections',
    renewingTenant: 'Lina Haddad',
    stayingTenant: 'Nawras Travel',
    leavingTenant: 'Dana Trading',
    defaultingTenant: 'Omar Fahad',
  },
  ar: {
    owner: 'مريم صالح',
    technician: 'رافي كومار',
    building: 'مجمع الجابرية',
    bank: 'بنك الخليج',
    bankAccount: 'تحصيل الإيجارات',
    renewingTenant: 'لينا حداد',
    stayingTenant: 'النورس للسفريات',
    leavingTenant: 'دانة للتجارة',
    defaultingTenant: 'عمر فهد',
  },
};

const RENT_ROLL_HEADERS = {
  en: 'Building,Floor,Unit,Tenant,Start date,End date,Amount,Payment interval,Deposit,Paid to date',
  ar: 'المبنى,الطابق,الوحدة,المستأجر,تاريخ البداية,تاريخ النهاية,المبلغ,دورية السداد,التأمين,المدفوع',
};

function getCurrentMonthStart(): string {
  return `${getToday(KUWAIT_OFFSET_MINUTES).slice(0, 7)}-01`;
}

/** Waits for the next month if it starts within `durationMs`, which would shift "last month". */
export async function waitForMonthRollover(durationMs: number) {
  const nextMonthStart = addCalendarMonths(getCurrentMonthStart(), 1);
  const remainingMs =
    Date.parse(toTimestamp(nextMonthStart, '00:01', KUWAIT_OFFSET_MINUTES)) - Date.now();
  if (remainingMs < durationMs) await sleep(remainingMs);
}

export type Scenario = ReturnType<typeof createScenario>;

/**
 * The work is dated in the previous calendar month, and no rent falls due in the current one, so
 * every expected figure is the same on any day of the year.
 */
export function createScenario(language: Language) {
  const names = NAMES[language];
  const runId = randomUUID().slice(0, 8);
  const currentMonthStart = getCurrentMonthStart();
  const monthStart = addCalendarMonths(currentMonthStart, -1);

  function formatYearTerm(elapsedMonthCount: number): string {
    const startDate = addCalendarMonths(monthStart, -elapsedMonthCount);
    return `${startDate},${getEndDate(startDate, 12)}`;
  }

  return {
    names,
    monthStart,
    clearingDate: addCalendarDays(monthStart, 2),
    monthEnd: addCalendarDays(currentMonthStart, -1),
    nextMonthStart: addCalendarMonths(currentMonthStart, 1),
    getEmail: (role: string) => `${role}-${runId}@example.com`,
    rentRoll: [
      RENT_ROLL_HEADERS[language],
      `${names.building},1,101,${names.renewingTenant},${formatYearTerm(10)},4800,12,400,4800`,
      `${names.building},1,102,${names.stayingTenant},${formatYearTerm(2)},6000,6,500,3000`,
      `${names.building},2,201,,,,,,,`,
      `${names.building},2,202,,,,,,,`,
    ].join('\n'),
  };
}
