import { useTranslation } from 'react-i18next';

import { Card, QueryContent, SwitchRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getAudience } from '@/lib/permissions';
import {
  useGetNotificationSettingsQuery,
  useReplaceNotificationSettingsMutation,
} from '@/store/api';

/** Customers and technicians have no Needs action list, and so no switch. */
export function DailyEmailSwitch() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isStaff = getAudience(useActiveCompany().membership) === 'staff';
  const { runAction, isRunning } = useAction();
  const query = useGetNotificationSettingsQuery(undefined, { skip: !isStaff });
  const [replaceSettings] = useReplaceNotificationSettingsMutation();
  if (!isStaff) return null;

  function saveChoice(isDailyEmailEnabled: boolean) {
    void runAction({
      request: () =>
        replaceSettings({ notificationSettingsInput: { isDailyEmailEnabled } }).unwrap(),
    });
  }

  return (
    <QueryContent query={query} isCompact>
      {({ isDailyEmailEnabled }) => (
        <Card>
          <SwitchRow
            label={t('home.dailyEmail.label')}
            hint={t('home.dailyEmail.hint')}
            value={isDailyEmailEnabled}
            isDisabled={!isOnline || isRunning}
            onChange={saveChoice}
          />
        </Card>
      )}
    </QueryContent>
  );
}
