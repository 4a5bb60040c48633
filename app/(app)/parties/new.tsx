import { useTranslation } from 'react-i18next';

import { PartyForm } from '@/components/parties/PartyForm';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function NewPartyScreen() {
  const { t } = useTranslation();
  return (
    <RequirePermission screen="parties" action="canCreate" title={t('parties.new')}>
      <PartyForm />
    </RequirePermission>
  );
}
