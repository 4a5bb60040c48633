import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Assignee, AssigneeSheet } from '@/components/assignees/AssigneeSheet';
import { ListRow, useAction } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { type RequestDetail, useUpdateRequestMutation } from '@/store/api';

export function AssigneeRow({
  request: { id, assigneeId, assigneeName, version },
}: {
  request: RequestDetail;
}) {
  const { t } = useTranslation();
  const { canEdit } = usePermission('requests');
  const { runAction } = useAction();
  const [updateRequest] = useUpdateRequestMutation();
  const [isChoosing, setIsChoosing] = useState(false);

  function assignRequest(assignee: Assignee | null) {
    const requestUpdate = { assigneeId: assignee?.id ?? null, version };
    return runAction({
      request: () => updateRequest({ id, requestUpdate }).unwrap(),
      successMessage: t('requests.assignee.success'),
    });
  }

  return (
    <>
      <ListRow
        icon="person-circle-outline"
        tone={assigneeId ? 'info' : 'neutral'}
        title={assigneeName ?? t('requests.assignee.unassigned')}
        subtitle={t('requests.assignee.label')}
        onPress={canEdit ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && (
        <AssigneeSheet
          screen="requests"
          selectedId={assigneeId}
          onSelect={assignRequest}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
