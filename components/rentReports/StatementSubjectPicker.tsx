import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatContractLabel } from '@/components/contracts/contractLabel';
import { usePartySource } from '@/components/parties/usePartySource';
import { PickerBox, RecordPickerSheet } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';

export interface StatementSubject {
  contractId?: string;
  partyId?: string;
}

interface StatementSubjectPickerProps {
  text?: string;
  onSelect: (subject: StatementSubject) => void;
}

/** Picks a tenant, or a contract for a user who cannot view parties. */
export function StatementSubjectPicker({ text, onSelect }: StatementSubjectPickerProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const partySource = usePartySource();
  const canViewParties = usePermission('parties').canView;
  const [isOpen, setIsOpen] = useState(false);
  const title = t('rentReports.statement.tenant');
  const closeSheet = () => setIsOpen(false);

  function selectSubject(subject: StatementSubject) {
    closeSheet();
    onSelect(subject);
  }

  return (
    <>
      <PickerBox
        label={title}
        text={text}
        placeholder={t('rentReports.statement.chooseTitle')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && canViewParties && (
        <RecordPickerSheet
          title={title}
          source={{ ...partySource, creation: false }}
          onSelect={({ id }) => selectSubject({ partyId: id, contractId: undefined })}
          onClose={closeSheet}
        />
      )}
      {isOpen && !canViewParties && (
        <RecordPickerSheet
          title={title}
          source={{
            endpointName: 'listContracts',
            icon: 'document-text-outline',
            toOption: (contract) => ({
              id: contract.id,
              label: contract.tenantName,
              description: formatContractLabel(formatter, contract),
            }),
          }}
          onSelect={({ id }) => selectSubject({ contractId: id, partyId: undefined })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
