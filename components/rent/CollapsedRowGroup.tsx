import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '@/components/ui';

const PAGE_SIZE = 24;

/** A `RowGroup` that draws a long schedule one page at a time. */
export function CollapsedRowGroup({ children }: { children: ReactElement[] }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <RowGroup>
      {children.slice(0, rowCount)}
      {children.length > rowCount && (
        <Button
          variant="text"
          label={t('common.actions.showMore')}
          isAvailableOffline
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
