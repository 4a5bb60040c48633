import { useState } from 'react';

import { ListRow, useAction } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/usePermission';
import type { PermissionScreen } from '@/lib/permissions';

import { AssigneeSheet } from './AssigneeSheet';

interface AssigneeRowProps {
  record: { assigneeId: string | null; assigneeName: string | null };
  /** The permission that allows the change, and that an assignee needs to view the record. */
  screen: PermissionScreen;
  label: string;
  unassignedLabel: string;
  successMessage: string;
  /** Saves the membership id of the new assignee, and throws on failure. */
  onAssign: (assigneeId: string | null) => Promise<unknown>;
}

/** Shows a record's assignee, and lets a member who can edit the record choose another. */
export function AssigneeRow({
  record,
  screen,
  label,
  unassignedLabel,
  successMessage,
  onAssign,
}: AssigneeRowProps) {
  const { assigneeId, assigneeName } = record;
  const isOnline = useIsOnline();
  const { canEdit } = usePermission(screen);
  const { runAction } = useAction();
  const [isSelecting, setIsSelecting] = useState(false);

  return (
    <>
      <ListRow
        icon={assigneeId ? 'person-circle-outline' : 'person-add-outline'}
        tone={assigneeId ? 'info' : 'neutral'}
        title={assigneeName ?? unassignedLabel}
        subtitle={label}
        onPress={canEdit && isOnline ? () => setIsSelecting(true) : undefined}
      />
      {isSelecting && (
        <AssigneeSheet
          screen={screen}
          selectedId={assigneeId}
          onSelect={(assignee) =>
            runAction({
              request: () => onAssign(assignee?.id ?? null),
              successMessage,
            })
          }
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
}
