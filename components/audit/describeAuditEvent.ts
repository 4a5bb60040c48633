/**
 * Tells an audit event in sentences. A feature makes its records readable with these sections of
 * its locale files: `auditEntities.<entity>`, `auditFields.<entity>.<field>`, and optionally
 * `auditValues.<entity>.<field>` (gets `value`) and `auditSentences.<entity>.<action>` (gets `label`
 * and `parentLabel`). `auditValues.<entity>.<field>_<variant>` overrides a value for one variant.
 */
import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';
import { translateCode } from '@/lib/i18n';
import type { AuditChange, AuditEventResponse } from '@/store/api';

const SENTENCE_KEYS = {
  create: 'activity.created',
  update: 'activity.updated',
  delete: 'activity.deleted',
} as const;

export interface AuditEventDescription {
  /** What happened to which record. */
  title: string;
  /** One sentence per changed field of an update. */
  changes: string[];
  /** Who, when and from where. */
  caption: string;
}

function formatValue(
  t: TFunction,
  formatter: Formatter,
  change: AuditChange,
  value: string,
): string {
  switch (change.valueType) {
    case 'amount':
      return formatter.formatAmount(value);
    case 'date':
      return formatter.formatDate(value);
    case 'datetime':
      return formatter.formatTimestamp(value);
    case 'number':
      return formatter.formatNumber(value);
    case 'boolean':
      return t(value === 'true' ? 'common.yes' : 'common.no');
    case 'list':
      return formatter.joinList(
        value
          .split(',')
          .filter(Boolean)
          .map((item) =>
            change.field === 'weekendDays' ? formatter.formatWeekday(Number(item)) : item,
          ),
      );
    default:
      return formatter.formatName(value);
  }
}

/** Returns undefined for a field that has no translation, which is a technical column. */
function describeChange(
  t: TFunction,
  formatter: Formatter,
  { entity, variant }: AuditEventResponse,
  change: AuditChange,
): string | undefined {
  const field = translateCode(t, `auditFields.${entity}.${change.field}`);
  if (!field) return undefined;

  const valuePath = `auditValues.${entity}.${change.field}`;
  const describeValue = (value: string) =>
    (variant ? translateCode(t, `${valuePath}_${variant}`, { value }) : undefined) ??
    translateCode(t, valuePath, { value }) ??
    formatValue(t, formatter, change, value);
  const oldValue = change.oldValue && describeValue(change.oldValue);
  const newValue = change.newValue && describeValue(change.newValue);
  if (oldValue && newValue) return t('activity.changed', { field, oldValue, newValue });
  if (newValue) return t('activity.set', { field, newValue });
  return oldValue ? t('activity.cleared', { field, oldValue }) : undefined;
}

export function describeChanges(
  t: TFunction,
  formatter: Formatter,
  event: AuditEventResponse,
): string[] {
  return event.changes.flatMap((change) => describeChange(t, formatter, event, change) ?? []);
}

function describeRecord(
  t: TFunction,
  formatter: Formatter,
  entity: string,
  label: string | null,
): string {
  const entityName = translateCode(t, `auditEntities.${entity}`) ?? t('activity.unknownEntity');
  return label ? `${entityName} ${formatter.formatName(label)}` : entityName;
}

/** Names the record that the event's record belongs to, such as the contract of a charge. */
export function describeParent(
  t: TFunction,
  formatter: Formatter,
  { parentEntity, parentLabel }: AuditEventResponse,
): string | undefined {
  // The sentence of a permission event already names its member.
  if (!parentEntity || parentEntity === 'membership') return undefined;
  return t('audit.event.parent', {
    record: describeRecord(t, formatter, parentEntity, parentLabel),
  });
}

export function describeAuditEvent(
  t: TFunction,
  formatter: Formatter,
  event: AuditEventResponse,
): AuditEventDescription {
  const { entity, action, label, parentLabel } = event;
  const record = describeRecord(t, formatter, entity, label);
  const isVoiding = action === 'update' && event.changes.some(({ field }) => field === 'voidedAt');
  const sentenceKey = `auditSentences.${entity}.${isVoiding ? 'void' : action}`;

  return {
    title:
      translateCode(t, sentenceKey, { label, parentLabel }) ?? t(SENTENCE_KEYS[action], { record }),
    changes: action === 'update' ? describeChanges(t, formatter, event) : [],
    caption: formatter.joinDetails(
      event.userName,
      formatter.formatTimestamp(event.at),
      t(`activity.sources.${event.source}`),
    ),
  };
}
