import { useTranslation } from 'react-i18next';

import { useConfirm } from '../feedback/ConfirmProvider';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useDiscardConfirm(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
