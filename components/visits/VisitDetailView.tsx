import { useTranslation } from 'react-i18next';

import { PartyRow } from '@/components/parties/PartyRow';
import { formatFloorLabel } from '@/components/properties/floorLabel';
import { LocationRow } from '@/components/requests/LocationRow';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import {
  Card,
  DetailScreen,
  ListRow,
  type QueryResult,
  RecordHeader,
  RowGroup,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { VisitDetail } from '@/store/api';

import { useVisitActions } from './useVisitActions';
import { useVisitTimes } from './useVisitTimes';
import { isBooked, VISIT_STATUS_TONES } from './visitLabels';
import { VisitProgress } from './VisitProgress';
import { VisitRequestSection } from './VisitRequestSection';
import { VisitStatusChip } from './VisitStatusChip';

interface VisitDetailViewProps {
  visit: VisitDetail;
  query: QueryResult<VisitDetail>;
}

export function VisitDetailView({ visit, query }: VisitDetailViewProps) {
  const { start, status, floorLabel, technicianName, partyId, partyName } = visit;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCustomer } = useMaintenanceAccess();
  const { formatStartTime, formatStartDay } = useVisitTimes();
  const { sheet, ...actions } = useVisitActions(visit);

  function renderNote(label: string, text: string | null) {
    if (!text) return null;
    return (
      <Card>
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
        <Text selectable>{formatter.formatName(text)}</Text>
      </Card>
    );
  }

  return (
    <DetailScreen title={t('visits.detailTitle')} query={query} {...actions}>
      <RowGroup>
        <RecordHeader
          icon="calendar-outline"
          tone={VISIT_STATUS_TONES[status]}
          title={formatStartTime(start)}
          subtitle={formatStartDay(start)}
          trailing={<VisitStatusChip status={status} />}
        />
        <LocationRow
          location={visit}
          details={formatter.joinDetails(
            floorLabel && formatFloorLabel(t, formatter, floorLabel),
            visit.buildingAddress,
          )}
        />
        {!isCustomer && !!partyId && !!partyName && (
          <PartyRow
            party={{ id: partyId, name: partyName }}
            subtitle={t('requests.visibleToTenant')}
          />
        )}
        {(!!technicianName || isBooked(status)) && (
          <ListRow
            icon="construct-outline"
            tone={technicianName ? 'info' : 'neutral'}
            title={technicianName ?? t('visits.noTechnician')}
            subtitle={technicianName && t('visits.technician')}
          />
        )}
      </RowGroup>
      {renderNote(
        t(isCustomer ? 'visits.fields.customerNotes' : 'visits.fields.tenantNotes'),
        visit.customerNotes,
      )}
      {renderNote(t('visits.fields.notes'), visit.notes)}
      <VisitRequestSection visit={visit} />
      <VisitProgress visit={visit} />
      {sheet}
    </DetailScreen>
  );
}
