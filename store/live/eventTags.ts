import { addTagTypes } from '@/store/api';
import { getStaleTags, type Tag } from '@/store/api/tags';

export interface LiveEvent {
  /** Null means that any record may have changed. */
  entity: string | null;
  entityId: string | null;
}

/** Entities whose tag is not their own name. */
const TAGS_BY_ENTITY: Record<string, readonly Tag[]> = {
  account: ['Ledger'],
  case_event: ['Case'],
  contract_party: ['Contract'],
  hearing: ['Case'],
  journal_entry: ['Ledger'],
  journal_line: ['Ledger'],
  membership: addTagTypes,
  request_comment: ['Request'],
};

/** Returns the tags that an event makes stale. For an entity without a tag, that is all of them. */
export function getEventTags({ entity }: LiveEvent): readonly Tag[] {
  if (entity === null) return addTagTypes;
  const ownTag = addTagTypes.find((tag) => tag.toLowerCase() === entity.replaceAll('_', ''));
  return getStaleTags(TAGS_BY_ENTITY[entity] ?? (ownTag ? [ownTag] : addTagTypes));
}
