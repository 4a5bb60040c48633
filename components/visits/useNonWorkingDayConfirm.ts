import { useTranslation } from 'react-i18next';

import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { useConfirm } from '@/components/ui';
import { getErrorMessage, isApiError } from '@/lib/http/apiError';

/**
 * Returns a function that sends a booking. When the server refuses its day, staff are asked and the
 * booking is sent again with `allowNonWorkingDay`. Otherwise the refusal is thrown to the form.
 */
export function useNonWorkingDayConfirm() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isCustomer } = useMaintenanceAccess();

  return async function sendBooking<Result>(
    send: (allowNonWorkingDay: boolean) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await send(false);
    } catch (error) {
      if (isCustomer || !isApiError(error) || error.code !== 'non_working_day') throw error;
      const isConfirmed = await confirm({
        title: t('visits.nonWorkingDay.title'),
        message: getErrorMessage(t, error),
        confirmLabel: t('visits.nonWorkingDay.confirm'),
        cancelLabel: t('visits.nonWorkingDay.cancel'),
      });
      if (!isConfirmed) throw error;
      return send(true);
    }
  };
}
