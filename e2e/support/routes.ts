/** The app's routes, read from `app/`, and how to open each one on the demo data. */
import { readdirSync } from 'node:fs';

import type { AccountName } from './preview';

export interface RouteOptions {
  /** The list whose first record fills `[id]`. It defaults to the route's first segment. */
  listUrl?: string;
  /** A query string, in which `[name]` stands for that field of the record. */
  query?: string;
  /** The field of the record that fills `[id]`. */
  idField?: string;
  account?: AccountName | null;
  hasOpenCompany?: boolean;
}

const PARTY_FILES = { listUrl: '/parties', query: 'parentType=party&parentId=[id]' };
const ACTIVE_CONTRACT = { listUrl: '/contracts?status=active' };
const FOR_CONTRACT = { ...ACTIVE_CONTRACT, query: 'contractId=[id]' };
const MEMBER = { listUrl: '/memberships?search=accounts' };

/** Only the routes that need more than the demo owner and the default list. */
export const ROUTE_OPTIONS: Record<string, RouteOptions> = {
  '/attachments': PARTY_FILES,
  '/attachments/[id]': {
    listUrl: '/audit-events?entity=attachment',
    idField: 'entityId',
    query: 'parentType=request&parentId=[parentId]',
  },
  '/cheques/[id]/edit': { listUrl: '/cheques?status=pending' },
  '/choose-company': { hasOpenCompany: false },
  '/contracts/[id]/renew': ACTIVE_CONTRACT,
  '/contracts/[id]/settle': { listUrl: '/contracts?status=terminated' },
  '/contracts/[id]/terminate': ACTIVE_CONTRACT,
  '/fees/new': FOR_CONTRACT,
  '/history': { listUrl: '/parties', query: 'entity=party&entityId=[id]' },
  '/journal-entries/[id]/edit': { listUrl: '/journal-entries?posted=false' },
  '/manage-account': { account: 'newUser' },
  '/my-unit': { account: 'customer' },
  '/receipts/new': FOR_CONTRACT,
  '/register-company': { account: 'newUser' },
  '/reset-password': { account: null },
  '/sign-in': { account: null },
  '/sign-up': { account: null },
  '/team/[id]': MEMBER,
  '/team/[id]/permissions': MEMBER,
  // A batch exists only on the phone. The attachments scenarios show one in progress.
  '/uploads/[id]': { listUrl: '/parties' },
  '/uploads/new': PARTY_FILES,
  '/verify-email': { account: 'newOwner' },
  '/verify-invitation': { account: 'newInvitee' },
  '/visits/[id]/reschedule': { listUrl: '/visits?status=rescheduled' },
};

/** Returns the URL pattern of every route file, such as `/parties/[id]/edit`. */
export function listRoutes(): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/')
    .sort();
}

/** Returns the list that `route` takes its record from, or undefined if it needs no record. */
export function getListUrl(route: string): string | undefined {
  const defaultUrl = route.includes('[id]') ? `/${route.split('/')[1]}` : undefined;
  return ROUTE_OPTIONS[route]?.listUrl ?? defaultUrl;
}
