import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, InlineList, Row, RowGroup, StatusChip, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { RequestCommentResponse, RequestDetail } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { CommentSheet } from './CommentSheet';
import { useMaintenanceAccess } from './useMaintenanceAccess';

export function RequestComments({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { formatName, formatTimestamp } = useFormatter();
  const { isCustomer, canComment } = useMaintenanceAccess();
  const [isWriting, setIsWriting] = useState(false);
  const query = usePagedQuery('listRequestComments', { id: request.id });
  const canShare = !isCustomer && request.partyId !== null;

  function renderComment({ id, text, isShared, createdByName, createdAt }: RequestCommentResponse) {
    return (
      <View key={id} style={styles.comment}>
        <Row>
          <View style={styles.author}>
            <Text variant="bodyStrong">{formatName(createdByName)}</Text>
            <Text variant="caption" color="muted">
              {formatTimestamp(createdAt)}
            </Text>
          </View>
          {canShare && (
            <StatusChip
              label={t(isShared ? 'requests.comments.shared' : 'requests.comments.internal')}
              tone={isShared ? 'info' : 'neutral'}
            />
          )}
        </Row>
        <Text selectable>{formatName(text)}</Text>
      </View>
    );
  }

  return (
    <>
      {canComment && (
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          label={t('requests.comments.add')}
          onPress={() => setIsWriting(true)}
        />
      )}
      <InlineList
        query={query}
        emptyState={{ icon: 'chatbubbles-outline', title: t('requests.comments.emptyTitle') }}
      >
        {(comments) => <RowGroup>{comments.map(renderComment)}</RowGroup>}
      </InlineList>
      {isWriting && (
        <CommentSheet
          requestId={request.id}
          canShare={canShare}
          onClose={() => setIsWriting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  comment: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  author: { flex: 1 },
});
