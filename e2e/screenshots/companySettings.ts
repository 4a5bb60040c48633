import { press } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

const holidaysPath = '/company-settings/holidays';

defineScreenshots('companySettings', {
  overview: { path: '/company-settings' },
  form: { path: '/company-settings/edit' },
  holidays: { path: holidaysPath },
  'holidays-empty': { path: holidaysPath, account: 'newOwner' },
  holiday: {
    path: holidaysPath,
    interact: (page) => press(page, /Eid al-Fitr|عيد الفطر/),
  },
  'public-holidays': {
    path: holidaysPath,
    account: 'newOwner',
    interact: (page, t) => press(page, new RegExp(t('companySettings.suggestions.title'))),
  },
});
