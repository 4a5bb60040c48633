import type { addTagTypes } from './generated';

export type Tag = (typeof addTagTypes)[number];

/**
 * Tags are the OpenAPI tags: a query provides its route's tag, and a mutation invalidates it.
 * This table lists the other tags whose responses show data of the changed one.
 */
const DEPENDENT_TAGS: Partial<Record<Tag, Tag[]>> = {
  BankAccount: ['Cheque', 'DepositBatch'],
  Building: [
    'Floor',
    'Unit',
    'Case',
    'Cheque',
    'Contract',
    'Ledger',
    'Receipt',
    'Request',
    'Visit',
  ],
  Case: ['Cheque'],
  Charge: ['Cheque', 'Contract', 'Ledger'],
  Cheque: ['Charge', 'Contract', 'DepositBatch', 'Ledger', 'Receipt'],
  Company: ['Me', 'Holiday'],
  Contract: ['Building', 'Unit', 'Charge', 'Cheque', 'Ledger', 'Receipt'],
  DepositBatch: ['Cheque', 'Contract'],
  Floor: ['Building', 'Unit', 'Contract'],
  Holiday: ['Visit'],
  Me: ['Membership'],
  Membership: ['Me', 'Case', 'Request', 'Visit'],
  Party: ['Unit', 'Contract', 'Cheque', 'Case', 'Ledger', 'Membership', 'Receipt'],
  Receipt: ['Charge', 'Cheque', 'Contract', 'Ledger'],
  Request: ['Visit'],
  Unit: ['Building', 'Floor', 'Case', 'Cheque', 'Contract', 'Receipt', 'Request', 'Visit'],
};

/** Every change is audited, and may alter a figure on Home or in a rent report. */
const ALWAYS_STALE_TAGS: Tag[] = ['AuditEvent', 'Dashboard', 'RentReport'];

/** Returns every tag that a change to `changedTags` makes stale, themselves included. */
export function getStaleTags(changedTags: readonly Tag[]): Tag[] {
  const dependentTags = changedTags.flatMap((tag) => DEPENDENT_TAGS[tag] ?? []);
  return [...new Set([...changedTags, ...dependentTags, ...ALWAYS_STALE_TAGS])];
}
