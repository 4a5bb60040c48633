import { press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const accountantUrl = '/memberships?search=accounts';

defineScreenshots('team', {
  list: { path: '/team' },
  'no-access': { path: '/team', account: 'accountant' },
  member: { path: pathToFirst(accountantUrl, '/team/:id') },
  invited: { path: pathToFirst('/memberships?status=invited', '/team/:id') },
  role: {
    path: pathToFirst(accountantUrl, '/team/:id'),
    interact: (page, t) => press(page, t('team.edit.action')),
  },
  permissions: { path: pathToFirst(accountantUrl, '/team/:id/permissions') },
  invite: { path: '/team/invite' },
  'invite-customer': { path: pathToFirst('/parties', '/team/invite?role=customer&partyId=:id') },
});
