import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OptionalAction } from './Action';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  title: string;
  actions: OptionalAction[];
}

/** The overflow menu in the header of a tab. */
export function MenuButton({ title, actions }: MenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.moreActions')}
        isRaised
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
