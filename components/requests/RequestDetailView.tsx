import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AssigneeRow } from '@/components/assignees/AssigneeRow';
import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { PartyRow } from '@/components/parties/PartyRow';
import {
  Card,
  DetailScreen,
  IconDisc,
  type QueryResult,
  Row,
  RowGroup,
  SegmentedTabs,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { type RequestDetail, useUpdateRequestMutation } from '@/store/api';

import { EditRequestSheet } from './EditRequestSheet';
import { LocationRow } from './LocationRow';
import { RequestComments } from './RequestComments';
import { formatRequestNumber, REQUEST_STATUS_TONES, REQUEST_TYPE_ICONS } from './requestLabels';
import { RequestProgress } from './RequestProgress';
import { RequestStatusChip } from './RequestStatusChip';
import { useMaintenanceAccess } from './useMaintenanceAccess';
import { useRequestActions } from './useRequestActions';

const TABS = ['progress', 'comments', 'files'] as const;

interface RequestDetailViewProps {
  request: RequestDetail;
  query: QueryResult<RequestDetail>;
}

export function RequestDetailView({ request, query }: RequestDetailViewProps) {
  const { id, type, status, partyId, partyName } = request;
  const { t } = useTranslation();
  const [updateRequest] = useUpdateRequestMutation();
  const { formatName } = useFormatter();
  const { isCustomer } = useMaintenanceAccess();
  const [tab, setTab] = useState<(typeof TABS)[number]>('progress');
  const [isEditing, setIsEditing] = useState(false);
  const actions = useRequestActions(request, () => setIsEditing(true));

  function assignRequest(assigneeId: string | null) {
    const requestUpdate = { assigneeId, version: request.version };
    return updateRequest({ id: request.id, requestUpdate }).unwrap();
  }

  return (
    <DetailScreen
      title={t('requests.numberedTitle', { number: formatRequestNumber(request.number) })}
      query={query}
      {...actions}
    >
      <Card>
        <Row>
          <IconDisc icon={REQUEST_TYPE_ICONS[type]} tone={REQUEST_STATUS_TONES[status]} />
          <Text variant="heading" style={styles.title}>
            {t(`requests.typeTitles.${type}`)}
          </Text>
          <RequestStatusChip status={status} />
        </Row>
        <Text selectable>{formatName(request.description)}</Text>
      </Card>
      <RowGroup>
        <LocationRow location={request} />
        {!isCustomer && !!partyId && !!partyName && (
          <PartyRow
            party={{ id: partyId, name: partyName }}
            subtitle={t('requests.visibleToTenant')}
          />
        )}
        {!isCustomer && (
          <AssigneeRow
            record={request}
            screen="requests"
            label={t('requests.assignee.label')}
            unassignedLabel={t('requests.assignee.unassigned')}
            successMessage={t('requests.assignee.success')}
            onAssign={assignRequest}
          />
        )}
      </RowGroup>
      <SegmentedTabs
        options={TABS.map((value) => ({ value, label: t(`requests.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'progress' && <RequestProgress request={request} />}
      {tab === 'comments' && <RequestComments request={request} />}
      {tab === 'files' && (
        <AttachmentSection parentType="request" parentId={id} hasHeader={false} />
      )}
      {isEditing && <EditRequestSheet request={request} onClose={() => setIsEditing(false)} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
