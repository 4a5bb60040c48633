import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLocation } from '@/components/requests/requestLabels';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { Card, Icon, Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { VisitSummary } from '@/store/api';

import { RequestPhotos } from './RequestPhotos';
import { useVisitTimes } from './useVisitTimes';
import { isBooked } from './visitLabels';
import { VisitStatusChip } from './VisitStatusChip';

/** A visit in a day's agenda. A technician gets the request's photos in place of their own name. */
export function VisitCard({ visit }: { visit: VisitSummary }) {
  const { id, status, requestId, requestDescription, technicianName } = visit;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatStartTime } = useVisitTimes();
  const { isRestrictedTechnician } = useMaintenanceAccess();
  const hasTechnicianLine = !isRestrictedTechnician && (!!technicianName || isBooked(status));

  return (
    <Card onPress={() => router.push(`/visits/${id}`)} style={styles.card}>
      <Row>
        <Text variant="heading" color={isBooked(status) ? 'primary' : 'muted'} style={styles.text}>
          {formatStartTime(visit.start)}
        </Text>
        <VisitStatusChip status={status} />
      </Row>
      <View>
        <Text variant="bodyStrong">{formatLocation(formatter, visit)}</Text>
        {!!requestDescription && (
          <Text color="muted" numberOfLines={isRestrictedTechnician ? 6 : 2}>
            {formatter.formatName(requestDescription)}
          </Text>
        )}
      </View>
      {isRestrictedTechnician && !!requestId && <RequestPhotos requestId={requestId} />}
      {hasTechnicianLine && (
        <Row style={styles.technician}>
          <Icon name="construct-outline" size={15} />
          <Text variant="caption" color="muted" style={styles.text}>
            {technicianName ? formatter.formatName(technicianName) : t('visits.noTechnician')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  text: { flexShrink: 1 },
  technician: { justifyContent: 'flex-start', gap: 6 },
});
