import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import { useAppSelector } from '@/store/hooks';
import { selectMemberships } from '@/store/sessionSlice';

const COMPANY_TONES: Tone[] = ['info', 'success', 'accent', 'warning'];

interface CompanyRowsProps {
  activeCompanyId?: string;
  onSelect: (companyId: string) => void;
  onRegister: () => void;
}

export function CompanyRows({ activeCompanyId, onSelect, onRegister }: CompanyRowsProps) {
  const { t } = useTranslation();
  const { getLocalizedName, joinDetails } = useFormatter();
  const memberships = useAppSelector(selectMemberships);
  const isOnline = useIsOnline();

  return (
    <>
      {memberships.map(({ company, role }, index) => (
        <Fragment key={company.id}>
          <ListRow
            icon="business-outline"
            tone={COMPANY_TONES[index % COMPANY_TONES.length]}
            title={getLocalizedName(company)}
            subtitle={joinDetails(
              t(`companies.roles.${role}`),
              t(`companies.countries.${company.country}`),
              company.currency,
            )}
            isSelected={activeCompanyId ? company.id === activeCompanyId : undefined}
            onPress={() => onSelect(company.id)}
          />
          <Divider />
        </Fragment>
      ))}
      <ListRow
        icon="add"
        tone="neutral"
        title={t('companies.register.title')}
        titleColor="primary"
        trailing={null}
        isDisabled={!isOnline}
        onPress={onRegister}
      />
    </>
  );
}
