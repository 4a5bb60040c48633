import type { AuditEventResponse } from '@/store/api';

const ROUTE_BY_ENTITY: Record<string, string> = {
  account: '/accounts',
  building: '/buildings',
  case: '/cases',
  cheque: '/cheques',
  contract: '/contracts',
  deposit_batch: '/deposit-batches',
  journal_entry: '/journal-entries',
  membership: '/team',
  party: '/parties',
  receipt: '/receipts',
  request: '/requests',
  unit: '/units',
  visit: '/visits',
};

interface LinkedRecord {
  entity: string;
  id: string;
  /** Undefined if the record has no screen, or the event deleted it. */
  path?: string;
}

/** Returns the event's record, or its parent if the record has no screen of its own. */
export function getLinkedRecord(event: AuditEventResponse): LinkedRecord {
  const { entity, entityId, parentEntity, parentId, action } = event;
  const route = ROUTE_BY_ENTITY[entity];
  if (route) {
    return { entity, id: entityId, path: action === 'delete' ? undefined : `${route}/${entityId}` };
  }
  if (!parentEntity || !parentId) return { entity, id: entityId };
  return {
    entity: parentEntity,
    id: parentId,
    path: `${ROUTE_BY_ENTITY[parentEntity]}/${parentId}`,
  };
}
