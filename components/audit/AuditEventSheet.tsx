import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  Divider,
  filterActions,
  KeyValueRow,
  Row,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { AuditEventResponse } from '@/store/api';

import { describeAuditEvent, describeChanges } from './describeAuditEvent';
import { getLinkedRecord } from './linkedRecord';
import { useHistoryAction } from './useHistoryAction';

interface AuditEventSheetProps {
  event: AuditEventResponse;
  hasRecordLinks: boolean;
  onClose: () => void;
}

/** One event in full, with the values that a record was created or deleted with. */
export function AuditEventSheet({ event, hasRecordLinks, onClose }: AuditEventSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entity, id, path } = getLinkedRecord(event);
  const historyAction = useHistoryAction(entity, id);
  const changes = describeChanges(t, formatter, event);
  const links = filterActions([
    !!path && {
      label: t('audit.event.open'),
      icon: 'open-outline',
      isAvailableOffline: true,
      onPress: () => router.push(path),
    },
    historyAction,
  ]);

  return (
    <BottomSheet title={describeAuditEvent(t, formatter, event).title} onClose={onClose}>
      <ScrollView>
        {!!event.userName && <KeyValueRow label={t('audit.event.user')} value={event.userName} />}
        <KeyValueRow label={t('audit.event.time')} value={formatter.formatTimestamp(event.at)} />
        <KeyValueRow
          label={t('audit.event.source')}
          value={t(`activity.sources.${event.source}`)}
        />
        {changes.length > 0 && (
          <>
            <Divider />
            <View style={styles.changes}>
              {changes.map((sentence) => (
                <Text key={sentence} selectable>
                  {sentence}
                </Text>
              ))}
            </View>
          </>
        )}
      </ScrollView>
      {hasRecordLinks && (
        <Row style={styles.links}>
          {links.map((link) => (
            <Button
              key={link.label}
              variant="secondary"
              {...link}
              onPress={() => {
                onClose();
                link.onPress();
              }}
              style={styles.link}
            />
          ))}
        </Row>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  changes: { gap: spacing.sm, padding: spacing.lg },
  links: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  link: { flex: 1 },
});
