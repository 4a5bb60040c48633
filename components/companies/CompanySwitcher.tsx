import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet, Icon, Text, Touchable } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useSwitchCompany } from '@/hooks/useSwitchCompany';
import { useFormatter } from '@/lib/format';
import { sizes, spacing } from '@/lib/theme';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

import { CompanyRows } from './CompanyRows';

export function CompanySwitcher() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { company } = useActiveCompany();
  const companyName = useFormatter().getLocalizedName(company);
  const switchCompany = useSwitchCompany();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    // The user may have been invited to a company since the last request.
    dispatch(api.util.invalidateTags(['Me']));
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('companies.switcher.label', { name: companyName })}
        onPress={openSheet}
        style={styles.button}
      >
        <Text variant="label" color="primary" numberOfLines={1} style={styles.name}>
          {companyName}
        </Text>
        <Icon name="chevron-down" color="primary" size={14} />
      </Touchable>
      {isOpen && (
        <BottomSheet title={t('companies.switcher.title')} onClose={() => setIsOpen(false)}>
          <ScrollView>
            <CompanyRows
              activeCompanyId={company.id}
              onSelect={(companyId) => {
                setIsOpen(false);
                switchCompany(companyId);
              }}
              onRegister={() => {
                setIsOpen(false);
                router.push('/companies/new');
              }}
            />
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
  name: { flexShrink: 1 },
});
