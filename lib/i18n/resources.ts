import accountAr from './locales/ar/account.json';
import accountingAr from './locales/ar/accounting.json';
import activityAr from './locales/ar/activity.json';
import attachmentsAr from './locales/ar/attachments.json';
import auditAr from './locales/ar/audit.json';
import authAr from './locales/ar/auth.json';
import casesAr from './locales/ar/cases.json';
import chequesAr from './locales/ar/cheques.json';
import commonAr from './locales/ar/common.json';
import companiesAr from './locales/ar/companies.json';
import companySettingsAr from './locales/ar/companySettings.json';
import contractsAr from './locales/ar/contracts.json';
import customerAr from './locales/ar/customer.json';
import errorsAr from './locales/ar/errors.json';
import homeAr from './locales/ar/home.json';
import importsAr from './locales/ar/imports.json';
import offlineAr from './locales/ar/offline.json';
import partiesAr from './locales/ar/parties.json';
import propertiesAr from './locales/ar/properties.json';
import rentAr from './locales/ar/rent.json';
import rentReportsAr from './locales/ar/rentReports.json';
import reportsAr from './locales/ar/reports.json';
import requestsAr from './locales/ar/requests.json';
import searchAr from './locales/ar/search.json';
import settingsAr from './locales/ar/settings.json';
import teamAr from './locales/ar/team.json';
import visitsAr from './locales/ar/visits.json';
import accountEn from './locales/en/account.json';
import accountingEn from './locales/en/accounting.json';
import activityEn from './locales/en/activity.json';
import attachmentsEn from './locales/en/attachments.json';
import auditEn from './locales/en/audit.json';
import authEn from './locales/en/auth.json';
import casesEn from './locales/en/cases.json';
import chequesEn from './locales/en/cheques.json';
import commonEn from './locales/en/common.json';
import companiesEn from './locales/en/companies.json';
import companySettingsEn from './locales/en/companySettings.json';
import contractsEn from './locales/en/contracts.json';
import customerEn from './locales/en/customer.json';
import errorsEn from './locales/en/errors.json';
import homeEn from './locales/en/home.json';
import importsEn from './locales/en/imports.json';
import offlineEn from './locales/en/offline.json';
import partiesEn from './locales/en/parties.json';
import propertiesEn from './locales/en/properties.json';
import rentEn from './locales/en/rent.json';
import rentReportsEn from './locales/en/rentReports.json';
import reportsEn from './locales/en/reports.json';
import requestsEn from './locales/en/requests.json';
import searchEn from './locales/en/search.json';
import settingsEn from './locales/en/settings.json';
import teamEn from './locales/en/team.json';
import visitsEn from './locales/en/visits.json';

/** One locale file per feature and language. A key's first segment is its file's name. */
export const resources = {
  en: {
    translation: {
      account: accountEn,
      accounting: accountingEn,
      activity: activityEn,
      attachments: attachmentsEn,
      audit: auditEn,
      auth: authEn,
      cases: casesEn,
      cheques: chequesEn,
      common: commonEn,
      companies: companiesEn,
      companySettings: companySettingsEn,
      contracts: contractsEn,
      customer: customerEn,
      errors: errorsEn,
      home: homeEn,
      imports: importsEn,
      offline: offlineEn,
      parties: partiesEn,
      properties: propertiesEn,
      rent: rentEn,
      rentReports: rentReportsEn,
      reports: reportsEn,
      requests: requestsEn,
      search: searchEn,
      settings: settingsEn,
      team: teamEn,
      visits: visitsEn,
    },
  },
  ar: {
    translation: {
      account: accountAr,
      accounting: accountingAr,
      activity: activityAr,
      attachments: attachmentsAr,
      audit: auditAr,
      auth: authAr,
      cases: casesAr,
      cheques: chequesAr,
      common: commonAr,
      companies: companiesAr,
      companySettings: companySettingsAr,
      contracts: contractsAr,
      customer: customerAr,
      errors: errorsAr,
      home: homeAr,
      imports: importsAr,
      offline: offlineAr,
      parties: partiesAr,
      properties: propertiesAr,
      rent: rentAr,
      rentReports: rentReportsAr,
      reports: reportsAr,
      requests: requestsAr,
      search: searchAr,
      settings: settingsAr,
      team: teamAr,
      visits: visitsAr,
    },
  },
};
