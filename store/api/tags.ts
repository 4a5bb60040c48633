import type { addTagTypes } from './generated';

export type Tag = (typeof addTagTypes)[number];

/**
 * Tags are the OpenAPI tags: a query provides its route's tag, and a mutation invalidates it.
 * This table lists the other tags whose responses show data of the changed one.
 */
const DEPENDENT_TAGS: Partial<Record<Tag, Tag[]>> = {
  Building: ['Floor', 'Unit', 'Contract', 'Request', 'Visit'],
  Company: ['Me'],
  Contract: ['Building', 'Unit'],
  Floor: ['Building', 'Unit', 'Contract'],
  Party: ['Unit', 'Contract'],
  Request: ['Visit'],
  Unit: ['Building', 'Floor', 'Contract', 'Request', 'Visit'],
};

/** Every change is audited, and may alter a figure on Home. */
const ALWAYS_STALE_TAGS: Tag[] = ['AuditEvent', 'Dashboard'];

/** Returns every tag that a change to `changedTags` makes stale, themselves included. */
export function getStaleTags(changedTags: readonly Tag[]): Tag[] {
  const dependentTags = changedTags.flatMap((tag) => DEPENDENT_TAGS[tag] ?? []);
  return [...new Set([...changedTags, ...dependentTags, ...ALWAYS_STALE_TAGS])];
}
