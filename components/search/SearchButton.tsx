import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import { useSearchGroups } from './useSearchGroups';

/** It renders nothing for a user who can view no searchable record. */
export function SearchButton() {
  const { t } = useTranslation();
  if (useSearchGroups().length === 0) return null;

  return (
    <IconButton
      isRaised
      icon="search-outline"
      label={t('search.open')}
      onPress={() => router.push('/search')}
    />
  );
}
