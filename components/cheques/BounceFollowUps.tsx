import { useTranslation } from 'react-i18next';

import { ListRow, Notice, RowGroup } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ChequeResponse } from '@/store/api';

import { useBounceFollowUps } from './useBounceFollowUps';

/** Offers the follow-ups while a bounce needs action, and then says what resolved it. */
export function BounceFollowUps({ cheque }: { cheque: ChequeResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actions = useBounceFollowUps(cheque);

  if (cheque.bounceResolution) {
    return <Notice message={t(`cheques.resolutionNotices.${cheque.bounceResolution}`)} />;
  }
  return (
    <>
      <Notice tone="danger" message={t('cheques.followUps.notice')} />
      <RowGroup>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow key={label} icon={icon} title={label} isDisabled={!isOnline} onPress={onPress} />
        ))}
      </RowGroup>
    </>
  );
}
