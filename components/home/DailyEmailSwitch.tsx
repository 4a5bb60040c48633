import { useTranslation } from 'react-i18next';

import { Card, QueryContent, SwitchRow, useAction } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getAudience } from '@/lib/permissions';
import {
  useGetNotificationSettingsQuery,
  useReplaceNotificationSettingsMutation,
} from '@/store/api';

/** Only users who can get the email have the switch. A technician gets it as a supervisor. */
export function DailyEmailSwitch() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { membership } = useActiveCompany();
  const isRecipient = getAudience(membership) === 'staff' || membership.isSupervisor;
  const { runAction, isRunning } = useAction();
  const query = useGetNotificationSettingsQuery(undefined, { skip: !isRecipient });
  const [replaceSettings] = useReplaceNotificationSettingsMutation();
  if (!isRecipient) return null;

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
