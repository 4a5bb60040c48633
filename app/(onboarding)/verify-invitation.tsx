import { useTranslation } from 'react-i18next';

import { EmailVerification } from '@/components/account/EmailVerification';
import { Button, Notice } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { companyClosed, selectActiveMembership } from '@/store/sessionSlice';

/** Stands in front of a company that invited an address which is not verified yet. */
export default function VerifyInvitationScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getLocalizedName } = useFormatter();
  const company = useAppSelector(selectActiveMembership)?.company;

  return (
    <EmailVerification hasBackButton={false}>
      {company && (
        <Notice message={t('account.verify.companyNote', { company: getLocalizedName(company) })} />
      )}
      <Button
        variant="text"
        label={t('account.verify.otherCompany')}
        isAvailableOffline
        onPress={() => dispatch(companyClosed())}
      />
    </EmailVerification>
  );
}
