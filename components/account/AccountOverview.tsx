import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Action,
  DetailScreen,
  isActionDisabled,
  KeyValueRow,
  ListRow,
  type OptionalAction,
  filterActions,
  RecordHeader,
  RowGroup,
  StatusChip,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatter } from '@/lib/format';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { EmailSheet } from './EmailSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

interface AccountOverviewProps {
  leaveAction?: Action;
  onVerifyEmail?: () => void;
}

export function AccountOverview({ leaveAction, onVerifyEmail }: AccountOverviewProps) {
  const { t } = useTranslation();
  const { formatIdentifier } = useFormatter();
  const isOnline = useIsOnline();
  const user = useAppSelector(selectUser);
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'email' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);
  if (!user) return null;

  function renderActions(actions: OptionalAction[]) {
    return (
      <RowGroup>
        {filterActions(actions).map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'info'}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            isDisabled={isActionDisabled(action, isOnline)}
            onPress={action.onPress}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <DetailScreen title={t('account.title')}>
      <RowGroup>
        <RecordHeader
          icon="person-outline"
          tone="accent"
          title={user.displayName}
          subtitle={formatIdentifier(user.email)}
        />
        <KeyValueRow
          label={t('auth.fields.email')}
          value={
            <StatusChip
              tone={user.isEmailVerified ? 'success' : 'warning'}
              label={t(user.isEmailVerified ? 'account.verified' : 'account.unverified')}
            />
          }
        />
      </RowGroup>
      {!user.isEmailVerified &&
        renderActions([
          onVerifyEmail && {
            label: t('account.verify.title'),
            icon: 'mail-unread-outline',
            onPress: onVerifyEmail,
          },
          { label: t('account.email.action'), icon: 'at', onPress: () => setOpenSheet('email') },
        ])}
      {renderActions([
        {
          label: t('account.name.action'),
          icon: 'create-outline',
          onPress: () => setOpenSheet('name'),
        },
        {
          label: t('account.password.action'),
          icon: 'lock-closed-outline',
          onPress: () => setOpenSheet('password'),
        },
      ])}
      {renderActions([
        leaveAction,
        {
          label: t('account.delete.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => setOpenSheet('delete'),
        },
      ])}
      {openSheet === 'name' && <NameSheet displayName={user.displayName} onClose={closeSheet} />}
      {openSheet === 'email' && <EmailSheet email={user.email} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </DetailScreen>
  );
}
