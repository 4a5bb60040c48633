import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

/** Leaves the current screen. A screen opened by a link has no history, and leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={goBack} />;
}
