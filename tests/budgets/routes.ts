/** Opens any route of `app/` on the in-memory server, which holds one record of each kind. */
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { attachments } from '@/tests/server/handlers/attachments';
import { cases } from '@/tests/server/handlers/cases';
import { cheques, depositBatches } from '@/tests/server/handlers/cheques';
import { accounts, createJournalLine, journalEntries } from '@/tests/server/handlers/ledger';
import { customerLeases, requests, visits } from '@/tests/server/handlers/maintenance';
import { parties } from '@/tests/server/handlers/parties';
import { buildings, units } from '@/tests/server/handlers/properties';
import { addLease, receipts } from '@/tests/server/handlers/rent';
import { ledgerRows } from '@/tests/server/handlers/reports';
import { setMemberAccess, user } from '@/tests/server/handlers/session';
import { memberships } from '@/tests/server/handlers/team';
import { renderScreen, renderSignedOut } from '@/tests/server/renderScreen';

/** Every record has this id, so it fills any `[id]`. */
const id = 'record-1';

const PARTY_FILES = `parentType=party&parentId=${id}`;

const QUERY_STRINGS: Record<string, string> = {
  '/attachments': PARTY_FILES,
  '/attachments/[id]': PARTY_FILES,
  '/cases/new': `chequeId=${id}`,
  '/cheques/new': `contractId=${id}`,
  '/contracts/new': `unitId=${id}`,
  '/fees/new': `contractId=${id}`,
  '/history': `entity=party&entityId=${id}`,
  '/journal-entries/new': `templateId=${id}`,
  '/receipts/new': `contractId=${id}`,
  '/reports/tenant-statement': `contractId=${id}`,
  '/team/invite': `partyId=${id}`,
  '/uploads/new': PARTY_FILES,
  '/visits/new': `requestId=${id}`,
};

const SIGNED_OUT_ROUTES = ['/reset-password', '/sign-in', '/sign-up'];
const ROUTES_WITHOUT_COMPANY = ['/choose-company', '/manage-account', '/register-company'];

function addRecords() {
  buildings.add({ id });
  for (const collection of [units, parties, cases, cheques, depositBatches, requests, visits]) {
    collection.add({ id });
  }
  addLease({ id });
  for (const collection of [receipts, accounts, ledgerRows, memberships, customerLeases]) {
    collection.add({ id });
  }
  attachments.add({ id, parentId: id });
  const line = createJournalLine({ accountId: id, debit: '100.000' });
  journalEntries.add({ id, posted: false, lines: [line, line] });
}

/** Mounts the app, with the session that `route` needs, on a screen that is quick to render. */
export async function launchAppFor(route: string) {
  addRecords();
  if (route === '/my-unit') setMemberAccess({}, { role: 'customer', partyId: id });
  if (route.startsWith('/verify-')) user.isEmailVerified = false;

  if (SIGNED_OUT_ROUTES.includes(route)) {
    await renderSignedOut('/sign-in');
  } else if (ROUTES_WITHOUT_COMPANY.includes(route)) {
    await renderScreen('/register-company', { companyId: null });
  } else if (route === '/verify-invitation') {
    setMemberAccess({}, { requiresEmailVerification: true });
    await renderScreen(route);
  } else {
    await renderScreen('/more');
  }
}

export async function navigateTo(route: string) {
  const path = route.replace('[id]', id);
  const query = QUERY_STRINGS[route];
  await act(async () => router.navigate(query ? `${path}?${query}` : path));
}
