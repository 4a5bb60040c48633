import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText, IconButton, ListRow } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { ActionItem } from '@/store/api';

import { ACTION_APPEARANCES } from './actionKinds';
import { hasReminder } from './reminderMessage';
import { ReminderSheet } from './ReminderSheet';
import { useActionItemContent } from './useActionItemContent';

export function ActionItemRow({ item }: { item: ActionItem }) {
  const { t } = useTranslation();
  const { detailSeparator } = useFormatter();
  const { title, details, amount, path } = useActionItemContent(item);
  const [isReminding, setIsReminding] = useState(false);

  // The amount comes first, so that a long name cannot push it past the last line.
  const subtitle = (
    <>
      {!!amount && <AmountText amount={amount} variant="caption" color="muted" />}
      {!!details && !!amount && detailSeparator}
      {details}
    </>
  );
  const reminderButton = hasReminder(item) && (
    <IconButton
      icon="chatbubble-ellipses-outline"
      color="primary"
      label={t('home.reminder.title')}
      onPress={() => setIsReminding(true)}
    />
  );

  return (
    <>
      <ListRow
        {...ACTION_APPEARANCES[item.kind]}
        title={title}
        subtitle={subtitle}
        accessory={reminderButton}
        onPress={() => router.push(path)}
      />
      {isReminding && hasReminder(item) && (
        <ReminderSheet item={item} onClose={() => setIsReminding(false)} />
      )}
    </>
  );
}
