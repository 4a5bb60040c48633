import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconDisc, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { splitTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import type { RequestSummary } from '@/store/api';

import {
  formatLocation,
  formatRequestNumber,
  REQUEST_STATUS_TONES,
  REQUEST_TYPE_ICONS,
} from './requestLabels';
import { RequestStatusChip } from './RequestStatusChip';

export function RequestCard({ request }: { request: RequestSummary }) {
  const { id, type, status } = request;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { company } = useActiveCompany();
  const { date } = splitTimestamp(request.createdAt, company.utcOffsetMinutes);

  return (
    <Card onPress={() => router.push(`/requests/${id}`)}>
      <Row>
        <IconDisc icon={REQUEST_TYPE_ICONS[type]} tone={REQUEST_STATUS_TONES[status]} />
        <View style={styles.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatter.formatName(request.description)}
          </Text>
          <Text variant="caption" color="muted">
            {request.unitId
              ? formatLocation(formatter, request)
              : formatter.joinDetails(request.buildingName, t('requests.target.wholeBuilding'))}
          </Text>
        </View>
      </Row>
      <Row>
        <Text variant="caption" color="muted" style={styles.fill}>
          {formatter.joinDetails(
            formatRequestNumber(request.number),
            t(`requests.types.${type}`),
            formatter.formatDate(date),
          )}
        </Text>
        <RequestStatusChip status={status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
