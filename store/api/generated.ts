import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Attachment',
  'AuditEvent',
  'BankAccount',
  'Bank',
  'Case',
  'Cheque',
  'DepositBatch',
  'Company',
  'Country',
  'Membership',
  'Holiday',
  'Contract',
  'Dashboard',
  'NotificationSettings',
  'Health',
  'Import',
  'Export',
  'Job',
  'SchedulePreview',
  'Receipt',
  'Ledger',
  'Request',
  'Unit',
  'Visit',
  'Building',
  'Party',
  'Floor',
  'Charge',
  'RentReport',
  'Auth',
  'Me',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAttachments: build.query<ListAttachmentsApiResponse, ListAttachmentsApiArg>({
        query: (queryArg) => ({
          url: `/attachments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            parentType: queryArg.parentType,
            parentId: queryArg.parentId,
          },
        }),
        providesTags: ['Attachment'],
      }),
      createAttachment: build.mutation<CreateAttachmentApiResponse, CreateAttachmentApiArg>({
        query: (queryArg) => ({
          url: `/attachments`,
          method: 'POST',
          body: queryArg.attachmentForm,
        }),
        invalidatesTags: ['Attachment'],
      }),
      getAttachment: build.query<GetAttachmentApiResponse, GetAttachmentApiArg>({
        query: (queryArg) => ({ url: `/attachments/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Attachment'],
      }),
      updateAttachment: build.mutation<UpdateAttachmentApiResponse, UpdateAttachmentApiArg>({
        query: (queryArg) => ({
          url: `/attachments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.attachmentUpdate,
        }),
        invalidatesTags: ['Attachment'],
      }),
      deleteAttachment: build.mutation<DeleteAttachmentApiResponse, DeleteAttachmentApiArg>({
        query: (queryArg) => ({
          url: `/attachments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Attachment'],
      }),
      getAttachmentContent: build.query<
        GetAttachmentContentApiResponse,
        GetAttachmentContentApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments/${encodeURIComponent(String(queryArg.id))}/content`,
        }),
        providesTags: ['Attachment'],
      }),
      getAttachmentThumbnail: build.query<
        GetAttachmentThumbnailApiResponse,
        GetAttachmentThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments/${encodeURIComponent(String(queryArg.id))}/thumbnail`,
        }),
        providesTags: ['Attachment'],
      }),
      listAuditEvents: build.query<ListAuditEventsApiResponse, ListAuditEventsApiArg>({
        query: (queryArg) => ({
          url: `/audit-events`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            entity: queryArg.entity,
            entityId: queryArg.entityId,
            recordId: queryArg.recordId,
            userId: queryArg.userId,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['AuditEvent'],
      }),
      listAuditEntities: build.query<ListAuditEntitiesApiResponse, ListAuditEntitiesApiArg>({
        query: () => ({ url: `/audit-events/entities` }),
        providesTags: ['AuditEvent'],
      }),
      listAuditAuthors: build.query<ListAuditAuthorsApiResponse, ListAuditAuthorsApiArg>({
        query: (queryArg) => ({
          url: `/audit-events/users`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
          },
        }),
        providesTags: ['AuditEvent'],
      }),
      listContractActivity: build.query<
        ListContractActivityApiResponse,
        ListContractActivityApiArg
      >({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/activity`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['AuditEvent'],
      }),
      listBankAccounts: build.query<ListBankAccountsApiResponse, ListBankAccountsApiArg>({
        query: (queryArg) => ({
          url: `/bank-accounts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
          },
        }),
        providesTags: ['BankAccount'],
      }),
      createBankAccount: build.mutation<CreateBankAccountApiResponse, CreateBankAccountApiArg>({
        query: (queryArg) => ({
          url: `/bank-accounts`,
          method: 'POST',
          body: queryArg.bankAccountInput,
        }),
        invalidatesTags: ['BankAccount'],
      }),
      getBankAccount: build.query<GetBankAccountApiResponse, GetBankAccountApiArg>({
        query: (queryArg) => ({ url: `/bank-accounts/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['BankAccount'],
      }),
      updateBankAccount: build.mutation<UpdateBankAccountApiResponse, UpdateBankAccountApiArg>({
        query: (queryArg) => ({
          url: `/bank-accounts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.bankAccountUpdate,
        }),
        invalidatesTags: ['BankAccount'],
      }),
      deleteBankAccount: build.mutation<DeleteBankAccountApiResponse, DeleteBankAccountApiArg>({
        query: (queryArg) => ({
          url: `/bank-accounts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['BankAccount'],
      }),
      listBanks: build.query<ListBanksApiResponse, ListBanksApiArg>({
        query: () => ({ url: `/banks` }),
        providesTags: ['Bank'],
      }),
      listCases: build.query<ListCasesApiResponse, ListCasesApiArg>({
        query: (queryArg) => ({
          url: `/cases`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            status: queryArg.status,
            excludeClosed: queryArg.excludeClosed,
            assigneeId: queryArg.assigneeId,
            partyId: queryArg.partyId,
            contractId: queryArg.contractId,
            chequeId: queryArg.chequeId,
          },
        }),
        providesTags: ['Case'],
      }),
      createCase: build.mutation<CreateCaseApiResponse, CreateCaseApiArg>({
        query: (queryArg) => ({ url: `/cases`, method: 'POST', body: queryArg.caseInput }),
        invalidatesTags: ['Case'],
      }),
      getCase: build.query<GetCaseApiResponse, GetCaseApiArg>({
        query: (queryArg) => ({ url: `/cases/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Case'],
      }),
      updateCase: build.mutation<UpdateCaseApiResponse, UpdateCaseApiArg>({
        query: (queryArg) => ({
          url: `/cases/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.caseUpdate,
        }),
        invalidatesTags: ['Case'],
      }),
      deleteCase: build.mutation<DeleteCaseApiResponse, DeleteCaseApiArg>({
        query: (queryArg) => ({
          url: `/cases/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Case'],
      }),
      startCase: build.mutation<StartCaseApiResponse, StartCaseApiArg>({
        query: (queryArg) => ({
          url: `/cases/${encodeURIComponent(String(queryArg.id))}/start`,
          method: 'POST',
          body: queryArg.caseTransitionInput,
        }),
        invalidatesTags: ['Case'],
      }),
      closeCase: build.mutation<CloseCaseApiResponse, CloseCaseApiArg>({
        query: (queryArg) => ({
          url: `/cases/${encodeURIComponent(String(queryArg.id))}/close`,
          method: 'POST',
          body: queryArg.caseTransitionInput,
        }),
        invalidatesTags: ['Case'],
      }),
      reopenCase: build.mutation<ReopenCaseApiResponse, ReopenCaseApiArg>({
        query: (queryArg) => ({
          url: `/cases/${encodeURIComponent(String(queryArg.id))}/reopen`,
          method: 'POST',
          body: queryArg.caseTransitionInput,
        }),
        invalidatesTags: ['Case'],
      }),
      addCaseNote: build.mutation<AddCaseNoteApiResponse, AddCaseNoteApiArg>({
        query: (queryArg) => ({
          url: `/cases/${encodeURIComponent(String(queryArg.id))}/notes`,
          method: 'POST',
          body: queryArg.caseNoteInput,
        }),
        invalidatesTags: ['Case'],
      }),
      listCaseTimeline: build.query<ListCaseTimelineApiResponse, ListCaseTimelineApiArg>({
        query: (queryArg) => ({
          url: `/cases/${encodeURIComponent(String(queryArg.id))}/timeline`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Case'],
      }),
      listHearings: build.query<ListHearingsApiResponse, ListHearingsApiArg>({
        query: (queryArg) => ({
          url: `/hearings`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            caseId: queryArg.caseId,
          },
        }),
        providesTags: ['Case'],
      }),
      createHearing: build.mutation<CreateHearingApiResponse, CreateHearingApiArg>({
        query: (queryArg) => ({ url: `/hearings`, method: 'POST', body: queryArg.hearingInput }),
        invalidatesTags: ['Case'],
      }),
      getHearing: build.query<GetHearingApiResponse, GetHearingApiArg>({
        query: (queryArg) => ({ url: `/hearings/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Case'],
      }),
      updateHearing: build.mutation<UpdateHearingApiResponse, UpdateHearingApiArg>({
        query: (queryArg) => ({
          url: `/hearings/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.hearingUpdate,
        }),
        invalidatesTags: ['Case'],
      }),
      deleteHearing: build.mutation<DeleteHearingApiResponse, DeleteHearingApiArg>({
        query: (queryArg) => ({
          url: `/hearings/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Case'],
      }),
      listCheques: build.query<ListChequesApiResponse, ListChequesApiArg>({
        query: (queryArg) => ({
          url: `/cheques`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            direction: queryArg.direction,
            status: queryArg.status,
            state: queryArg.state,
            bank: queryArg.bank,
            dueFrom: queryArg.dueFrom,
            dueTo: queryArg.dueTo,
            contractId: queryArg.contractId,
            partyId: queryArg.partyId,
            depositBatchId: queryArg.depositBatchId,
            order: queryArg.order,
          },
        }),
        providesTags: ['Cheque'],
      }),
      createCheque: build.mutation<CreateChequeApiResponse, CreateChequeApiArg>({
        query: (queryArg) => ({ url: `/cheques`, method: 'POST', body: queryArg.chequeInput }),
        invalidatesTags: ['Cheque'],
      }),
      getChequeTotals: build.query<GetChequeTotalsApiResponse, GetChequeTotalsApiArg>({
        query: (queryArg) => ({
          url: `/cheques/totals`,
          params: {
            search: queryArg.search,
            direction: queryArg.direction,
            status: queryArg.status,
            state: queryArg.state,
            bank: queryArg.bank,
            dueFrom: queryArg.dueFrom,
            dueTo: queryArg.dueTo,
            contractId: queryArg.contractId,
            partyId: queryArg.partyId,
            depositBatchId: queryArg.depositBatchId,
          },
        }),
        providesTags: ['Cheque'],
      }),
      listChequeBanks: build.query<ListChequeBanksApiResponse, ListChequeBanksApiArg>({
        query: () => ({ url: `/cheques/banks` }),
        providesTags: ['Cheque'],
      }),
      listDuplicateCheques: build.query<
        ListDuplicateChequesApiResponse,
        ListDuplicateChequesApiArg
      >({
        query: (queryArg) => ({
          url: `/cheques/duplicates`,
          params: {
            number: queryArg['number'],
            bank: queryArg.bank,
          },
        }),
        providesTags: ['Cheque'],
      }),
      clearCheques: build.mutation<ClearChequesApiResponse, ClearChequesApiArg>({
        query: (queryArg) => ({
          url: `/cheques/clear`,
          method: 'POST',
          body: queryArg.batchClearingInput,
        }),
        invalidatesTags: ['Cheque'],
      }),
      getCheque: build.query<GetChequeApiResponse, GetChequeApiArg>({
        query: (queryArg) => ({ url: `/cheques/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Cheque'],
      }),
      updateCheque: build.mutation<UpdateChequeApiResponse, UpdateChequeApiArg>({
        query: (queryArg) => ({
          url: `/cheques/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.chequeUpdate,
        }),
        invalidatesTags: ['Cheque'],
      }),
      deleteCheque: build.mutation<DeleteChequeApiResponse, DeleteChequeApiArg>({
        query: (queryArg) => ({
          url: `/cheques/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Cheque'],
      }),
      depositCheque: build.mutation<DepositChequeApiResponse, DepositChequeApiArg>({
        query: (queryArg) => ({
          url: `/cheques/${encodeURIComponent(String(queryArg.id))}/deposit`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Cheque'],
      }),
      clearCheque: build.mutation<ClearChequeApiResponse, ClearChequeApiArg>({
        query: (queryArg) => ({
          url: `/cheques/${encodeURIComponent(String(queryArg.id))}/clear`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Cheque'],
      }),
      bounceCheque: build.mutation<BounceChequeApiResponse, BounceChequeApiArg>({
        query: (queryArg) => ({
          url: `/cheques/${encodeURIComponent(String(queryArg.id))}/bounce`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Cheque'],
      }),
      cancelCheque: build.mutation<CancelChequeApiResponse, CancelChequeApiArg>({
        query: (queryArg) => ({
          url: `/cheques/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Cheque'],
      }),
      dismissBounce: build.mutation<DismissBounceApiResponse, DismissBounceApiArg>({
        query: (queryArg) => ({
          url: `/cheques/${encodeURIComponent(String(queryArg.id))}/dismiss`,
          method: 'POST',
        }),
        invalidatesTags: ['Cheque'],
      }),
      listDepositBatches: build.query<ListDepositBatchesApiResponse, ListDepositBatchesApiArg>({
        query: (queryArg) => ({
          url: `/deposit-batches`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
          },
        }),
        providesTags: ['DepositBatch'],
      }),
      createDepositBatch: build.mutation<CreateDepositBatchApiResponse, CreateDepositBatchApiArg>({
        query: (queryArg) => ({
          url: `/deposit-batches`,
          method: 'POST',
          body: queryArg.depositBatchInput,
        }),
        invalidatesTags: ['DepositBatch'],
      }),
      getDepositBatch: build.query<GetDepositBatchApiResponse, GetDepositBatchApiArg>({
        query: (queryArg) => ({
          url: `/deposit-batches/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['DepositBatch'],
      }),
      getDepositSlip: build.query<GetDepositSlipApiResponse, GetDepositSlipApiArg>({
        query: (queryArg) => ({
          url: `/deposit-batches/${encodeURIComponent(String(queryArg.id))}/slip`,
          params: {
            westernDigits: queryArg.westernDigits,
          },
        }),
        providesTags: ['DepositBatch'],
      }),
      listCompanies: build.query<ListCompaniesApiResponse, ListCompaniesApiArg>({
        query: (queryArg) => ({
          url: `/companies`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
          },
        }),
        providesTags: ['Company'],
      }),
      createCompany: build.mutation<CreateCompanyApiResponse, CreateCompanyApiArg>({
        query: (queryArg) => ({ url: `/companies`, method: 'POST', body: queryArg.companyInput }),
        invalidatesTags: ['Company'],
      }),
      getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
        query: (queryArg) => ({
          url: `/companies/${encodeURIComponent(String(queryArg.companyId))}`,
        }),
        providesTags: ['Company'],
      }),
      updateCompany: build.mutation<UpdateCompanyApiResponse, UpdateCompanyApiArg>({
        query: (queryArg) => ({
          url: `/companies/${encodeURIComponent(String(queryArg.companyId))}`,
          method: 'PATCH',
          body: queryArg.companyUpdate,
        }),
        invalidatesTags: ['Company'],
      }),
      listCountries: build.query<ListCountriesApiResponse, ListCountriesApiArg>({
        query: () => ({ url: `/countries` }),
        providesTags: ['Country'],
      }),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            isTechnician: queryArg.isTechnician,
            screen: queryArg.screen,
          },
        }),
        providesTags: ['Membership'],
      }),
      listHolidays: build.query<ListHolidaysApiResponse, ListHolidaysApiArg>({
        query: (queryArg) => ({
          url: `/holidays`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['Holiday'],
      }),
      createHoliday: build.mutation<CreateHolidayApiResponse, CreateHolidayApiArg>({
        query: (queryArg) => ({ url: `/holidays`, method: 'POST', body: queryArg.holidayInput }),
        invalidatesTags: ['Holiday'],
      }),
      createHolidays: build.mutation<CreateHolidaysApiResponse, CreateHolidaysApiArg>({
        query: (queryArg) => ({
          url: `/holidays/batch`,
          method: 'POST',
          body: queryArg.holidayBatchInput,
        }),
        invalidatesTags: ['Holiday'],
      }),
      listHolidaySuggestions: build.query<
        ListHolidaySuggestionsApiResponse,
        ListHolidaySuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays/suggestions`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ['Holiday'],
      }),
      getHoliday: build.query<GetHolidayApiResponse, GetHolidayApiArg>({
        query: (queryArg) => ({ url: `/holidays/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Holiday'],
      }),
      updateHoliday: build.mutation<UpdateHolidayApiResponse, UpdateHolidayApiArg>({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.holidayUpdate,
        }),
        invalidatesTags: ['Holiday'],
      }),
      deleteHoliday: build.mutation<DeleteHolidayApiResponse, DeleteHolidayApiArg>({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Holiday'],
      }),
      listContracts: build.query<ListContractsApiResponse, ListContractsApiArg>({
        query: (queryArg) => ({
          url: `/contracts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            status: queryArg.status,
            unitId: queryArg.unitId,
            buildingId: queryArg.buildingId,
            partyId: queryArg.partyId,
            isLease: queryArg.isLease,
          },
        }),
        providesTags: ['Contract'],
      }),
      createContract: build.mutation<CreateContractApiResponse, CreateContractApiArg>({
        query: (queryArg) => ({ url: `/contracts`, method: 'POST', body: queryArg.leaseInput }),
        invalidatesTags: ['Contract'],
      }),
      getContract: build.query<GetContractApiResponse, GetContractApiArg>({
        query: (queryArg) => ({ url: `/contracts/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Contract'],
      }),
      updateContract: build.mutation<UpdateContractApiResponse, UpdateContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.leaseUpdate,
        }),
        invalidatesTags: ['Contract'],
      }),
      deleteContract: build.mutation<DeleteContractApiResponse, DeleteContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Contract'],
      }),
      listCustomerLeases: build.query<ListCustomerLeasesApiResponse, ListCustomerLeasesApiArg>({
        query: (queryArg) => ({
          url: `/customer-leases`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Contract'],
      }),
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: () => ({ url: `/dashboard` }),
        providesTags: ['Dashboard'],
      }),
      listActionItems: build.query<ListActionItemsApiResponse, ListActionItemsApiArg>({
        query: (queryArg) => ({
          url: `/dashboard/action-items`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            kind: queryArg.kind,
          },
        }),
        providesTags: ['Dashboard'],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notification-settings` }),
        providesTags: ['NotificationSettings'],
      }),
      replaceNotificationSettings: build.mutation<
        ReplaceNotificationSettingsApiResponse,
        ReplaceNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings`,
          method: 'PUT',
          body: queryArg.notificationSettingsInput,
        }),
        invalidatesTags: ['NotificationSettings'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['Health'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ['Health'],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>({
        query: (queryArg) => ({ url: `/imports`, method: 'POST', body: queryArg.importForm }),
        invalidatesTags: ['Import'],
      }),
      getImportTemplate: build.query<GetImportTemplateApiResponse, GetImportTemplateApiArg>({
        query: (queryArg) => ({
          url: `/imports/template`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ['Import'],
      }),
      exportUnits: build.query<ExportUnitsApiResponse, ExportUnitsApiArg>({
        query: (queryArg) => ({
          url: `/exports/units`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            search: queryArg.search,
            buildingId: queryArg.buildingId,
            floorId: queryArg.floorId,
            status: queryArg.status,
            type: queryArg['type'],
          },
        }),
        providesTags: ['Export'],
      }),
      exportContracts: build.query<ExportContractsApiResponse, ExportContractsApiArg>({
        query: (queryArg) => ({
          url: `/exports/contracts`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            search: queryArg.search,
            status: queryArg.status,
            unitId: queryArg.unitId,
            buildingId: queryArg.buildingId,
            partyId: queryArg.partyId,
            isLease: queryArg.isLease,
          },
        }),
        providesTags: ['Export'],
      }),
      exportCheques: build.query<ExportChequesApiResponse, ExportChequesApiArg>({
        query: (queryArg) => ({
          url: `/exports/cheques`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            search: queryArg.search,
            direction: queryArg.direction,
            status: queryArg.status,
            state: queryArg.state,
            bank: queryArg.bank,
            dueFrom: queryArg.dueFrom,
            dueTo: queryArg.dueTo,
            contractId: queryArg.contractId,
            partyId: queryArg.partyId,
            depositBatchId: queryArg.depositBatchId,
          },
        }),
        providesTags: ['Export'],
      }),
      getJob: build.query<GetJobApiResponse, GetJobApiArg>({
        query: (queryArg) => ({ url: `/jobs/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Job'],
      }),
      getJobContent: build.query<GetJobContentApiResponse, GetJobContentApiArg>({
        query: (queryArg) => ({ url: `/jobs/${encodeURIComponent(String(queryArg.id))}/content` }),
        providesTags: ['Job'],
      }),
      activateContract: build.mutation<ActivateContractApiResponse, ActivateContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/activate`,
          method: 'POST',
        }),
        invalidatesTags: ['Contract'],
      }),
      getLeaseAccount: build.query<GetLeaseAccountApiResponse, GetLeaseAccountApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/account`,
        }),
        providesTags: ['Contract'],
      }),
      previewRenewal: build.query<PreviewRenewalApiResponse, PreviewRenewalApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/renewal-preview`,
        }),
        providesTags: ['Contract'],
      }),
      renewContract: build.mutation<RenewContractApiResponse, RenewContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/renew`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contract'],
      }),
      previewTermination: build.query<PreviewTerminationApiResponse, PreviewTerminationApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/termination-preview`,
          params: {
            terminationDate: queryArg.terminationDate,
          },
        }),
        providesTags: ['Contract'],
      }),
      terminateContract: build.mutation<TerminateContractApiResponse, TerminateContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/terminate`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contract'],
      }),
      previewSettlement: build.query<PreviewSettlementApiResponse, PreviewSettlementApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/settlement-preview`,
        }),
        providesTags: ['Contract'],
      }),
      settleContract: build.mutation<SettleContractApiResponse, SettleContractApiArg>({
        query: (queryArg) => ({
          url: `/contracts/${encodeURIComponent(String(queryArg.id))}/settle`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contract'],
      }),
      previewSchedule: build.query<PreviewScheduleApiResponse, PreviewScheduleApiArg>({
        query: (queryArg) => ({
          url: `/schedule-preview`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            amount: queryArg.amount,
            monthlyRent: queryArg.monthlyRent,
            paymentIntervalMonths: queryArg.paymentIntervalMonths,
            vatRate: queryArg.vatRate,
            firstChequeNumber: queryArg.firstChequeNumber,
          },
        }),
        providesTags: ['SchedulePreview'],
      }),
      createReceipt: build.mutation<CreateReceiptApiResponse, CreateReceiptApiArg>({
        query: (queryArg) => ({ url: `/receipts`, method: 'POST', body: queryArg.receiptInput }),
        invalidatesTags: ['Receipt'],
      }),
      listReceipts: build.query<ListReceiptsApiResponse, ListReceiptsApiArg>({
        query: (queryArg) => ({
          url: `/receipts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            contractId: queryArg.contractId,
            chequeId: queryArg.chequeId,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            state: queryArg.state,
          },
        }),
        providesTags: ['Receipt'],
      }),
      voidReceipt: build.mutation<VoidReceiptApiResponse, VoidReceiptApiArg>({
        query: (queryArg) => ({
          url: `/receipts/${encodeURIComponent(String(queryArg.id))}/void`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Receipt'],
      }),
      initializeLedger: build.mutation<InitializeLedgerApiResponse, InitializeLedgerApiArg>({
        query: (queryArg) => ({
          url: `/ledger/initialize`,
          method: 'POST',
          body: queryArg.ledgerInitializationInput,
        }),
        invalidatesTags: ['Ledger'],
      }),
      getLedgerSettings: build.query<GetLedgerSettingsApiResponse, GetLedgerSettingsApiArg>({
        query: () => ({ url: `/ledger/settings` }),
        providesTags: ['Ledger'],
      }),
      updateLedgerSettings: build.mutation<
        UpdateLedgerSettingsApiResponse,
        UpdateLedgerSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/ledger/settings`,
          method: 'PATCH',
          body: queryArg.ledgerSettingsUpdate,
        }),
        invalidatesTags: ['Ledger'],
      }),
      listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
        query: (queryArg) => ({
          url: `/accounts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            type: queryArg['type'],
            isArchived: queryArg.isArchived,
            isControl: queryArg.isControl,
          },
        }),
        providesTags: ['Ledger'],
      }),
      createAccount: build.mutation<CreateAccountApiResponse, CreateAccountApiArg>({
        query: (queryArg) => ({ url: `/accounts`, method: 'POST', body: queryArg.accountInput }),
        invalidatesTags: ['Ledger'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: (queryArg) => ({ url: `/accounts/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Ledger'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ['Ledger'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: (queryArg) => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Ledger'],
      }),
      getAccountLedger: build.query<GetAccountLedgerApiResponse, GetAccountLedgerApiArg>({
        query: (queryArg) => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.id))}/ledger`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            buildingId: queryArg.buildingId,
          },
        }),
        providesTags: ['Ledger'],
      }),
      listJournalEntries: build.query<ListJournalEntriesApiResponse, ListJournalEntriesApiArg>({
        query: (queryArg) => ({
          url: `/journal-entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            posted: queryArg.posted,
            sourceId: queryArg.sourceId,
          },
        }),
        providesTags: ['Ledger'],
      }),
      createJournalEntry: build.mutation<CreateJournalEntryApiResponse, CreateJournalEntryApiArg>({
        query: (queryArg) => ({
          url: `/journal-entries`,
          method: 'POST',
          body: queryArg.journalEntryInput,
        }),
        invalidatesTags: ['Ledger'],
      }),
      getJournalEntry: build.query<GetJournalEntryApiResponse, GetJournalEntryApiArg>({
        query: (queryArg) => ({
          url: `/journal-entries/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Ledger'],
      }),
      updateJournalEntry: build.mutation<UpdateJournalEntryApiResponse, UpdateJournalEntryApiArg>({
        query: (queryArg) => ({
          url: `/journal-entries/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.journalEntryUpdate,
        }),
        invalidatesTags: ['Ledger'],
      }),
      deleteJournalEntry: build.mutation<DeleteJournalEntryApiResponse, DeleteJournalEntryApiArg>({
        query: (queryArg) => ({
          url: `/journal-entries/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Ledger'],
      }),
      postJournalEntry: build.mutation<PostJournalEntryApiResponse, PostJournalEntryApiArg>({
        query: (queryArg) => ({
          url: `/journal-entries/${encodeURIComponent(String(queryArg.id))}/post`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Ledger'],
      }),
      reverseJournalEntry: build.mutation<
        ReverseJournalEntryApiResponse,
        ReverseJournalEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/journal-entries/${encodeURIComponent(String(queryArg.id))}/reverse`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Ledger'],
      }),
      listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
        query: (queryArg) => ({
          url: `/requests`,
          params: {
            unitId: queryArg.unitId,
            buildingId: queryArg.buildingId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            status: queryArg.status,
            type: queryArg['type'],
            assigneeId: queryArg.assigneeId,
          },
        }),
        providesTags: ['Request'],
      }),
      createRequest: build.mutation<CreateRequestApiResponse, CreateRequestApiArg>({
        query: (queryArg) => ({ url: `/requests`, method: 'POST', body: queryArg.requestInput }),
        invalidatesTags: ['Request'],
      }),
      getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
        query: (queryArg) => ({ url: `/requests/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Request'],
      }),
      updateRequest: build.mutation<UpdateRequestApiResponse, UpdateRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.requestUpdate,
        }),
        invalidatesTags: ['Request'],
      }),
      deleteRequest: build.mutation<DeleteRequestApiResponse, DeleteRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Request'],
      }),
      startRequest: build.mutation<StartRequestApiResponse, StartRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.id))}/start`,
          method: 'POST',
        }),
        invalidatesTags: ['Request'],
      }),
      completeRequest: build.mutation<CompleteRequestApiResponse, CompleteRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.id))}/complete`,
          method: 'POST',
        }),
        invalidatesTags: ['Request'],
      }),
      reopenRequest: build.mutation<ReopenRequestApiResponse, ReopenRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.id))}/reopen`,
          method: 'POST',
        }),
        invalidatesTags: ['Request'],
      }),
      listRequestComments: build.query<ListRequestCommentsApiResponse, ListRequestCommentsApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.id))}/comments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Request'],
      }),
      createRequestComment: build.mutation<
        CreateRequestCommentApiResponse,
        CreateRequestCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.id))}/comments`,
          method: 'POST',
          body: queryArg.requestCommentInput,
        }),
        invalidatesTags: ['Request'],
      }),
      listTargets: build.query<ListTargetsApiResponse, ListTargetsApiArg>({
        query: (queryArg) => ({
          url: `/targets`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            targetId: queryArg.targetId,
          },
        }),
        providesTags: ['Unit'],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          params: {
            unitId: queryArg.unitId,
            buildingId: queryArg.buildingId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            status: queryArg.status,
            isBooked: queryArg.isBooked,
            isOnHoliday: queryArg.isOnHoliday,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            requestId: queryArg.requestId,
            technicianId: queryArg.technicianId,
          },
        }),
        providesTags: ['Visit'],
      }),
      createVisit: build.mutation<CreateVisitApiResponse, CreateVisitApiArg>({
        query: (queryArg) => ({ url: `/visits`, method: 'POST', body: queryArg.visitInput }),
        invalidatesTags: ['Visit'],
      }),
      getVisitCalendar: build.query<GetVisitCalendarApiResponse, GetVisitCalendarApiArg>({
        query: (queryArg) => ({
          url: `/visits/calendar`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['Visit'],
      }),
      listVisitConflicts: build.query<ListVisitConflictsApiResponse, ListVisitConflictsApiArg>({
        query: (queryArg) => ({
          url: `/visits/conflicts`,
          params: {
            start: queryArg.start,
          },
        }),
        providesTags: ['Visit'],
      }),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: (queryArg) => ({ url: `/visits/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Visit'],
      }),
      updateVisit: build.mutation<UpdateVisitApiResponse, UpdateVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.visitUpdate,
        }),
        invalidatesTags: ['Visit'],
      }),
      confirmVisit: build.mutation<ConfirmVisitApiResponse, ConfirmVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/confirm`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Visit'],
      }),
      rescheduleVisit: build.mutation<RescheduleVisitApiResponse, RescheduleVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/reschedule`,
          method: 'POST',
          body: queryArg.visitRescheduleInput,
        }),
        invalidatesTags: ['Visit'],
      }),
      cancelVisit: build.mutation<CancelVisitApiResponse, CancelVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Visit'],
      }),
      completeVisit: build.mutation<CompleteVisitApiResponse, CompleteVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/complete`,
          method: 'POST',
        }),
        invalidatesTags: ['Visit'],
      }),
      listBuildings: build.query<ListBuildingsApiResponse, ListBuildingsApiArg>({
        query: (queryArg) => ({
          url: `/buildings`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            unitStatus: queryArg.unitStatus,
          },
        }),
        providesTags: ['Building'],
      }),
      createBuilding: build.mutation<CreateBuildingApiResponse, CreateBuildingApiArg>({
        query: (queryArg) => ({ url: `/buildings`, method: 'POST', body: queryArg.buildingInput }),
        invalidatesTags: ['Building'],
      }),
      getBuilding: build.query<GetBuildingApiResponse, GetBuildingApiArg>({
        query: (queryArg) => ({ url: `/buildings/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Building'],
      }),
      updateBuilding: build.mutation<UpdateBuildingApiResponse, UpdateBuildingApiArg>({
        query: (queryArg) => ({
          url: `/buildings/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.buildingUpdate,
        }),
        invalidatesTags: ['Building'],
      }),
      deleteBuilding: build.mutation<DeleteBuildingApiResponse, DeleteBuildingApiArg>({
        query: (queryArg) => ({
          url: `/buildings/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Building'],
      }),
      createFloorBatch: build.mutation<CreateFloorBatchApiResponse, CreateFloorBatchApiArg>({
        query: (queryArg) => ({
          url: `/buildings/${encodeURIComponent(String(queryArg.id))}/floor-batches`,
          method: 'POST',
          body: queryArg.floorBatchInput,
        }),
        invalidatesTags: ['Building'],
      }),
      listUnits: build.query<ListUnitsApiResponse, ListUnitsApiArg>({
        query: (queryArg) => ({
          url: `/units`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            buildingId: queryArg.buildingId,
            floorId: queryArg.floorId,
            status: queryArg.status,
            type: queryArg['type'],
          },
        }),
        providesTags: ['Unit'],
      }),
      createUnit: build.mutation<CreateUnitApiResponse, CreateUnitApiArg>({
        query: (queryArg) => ({ url: `/units`, method: 'POST', body: queryArg.unitInput }),
        invalidatesTags: ['Unit'],
      }),
      listGridFloors: build.query<ListGridFloorsApiResponse, ListGridFloorsApiArg>({
        query: (queryArg) => ({
          url: `/units/grid`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            buildingId: queryArg.buildingId,
          },
        }),
        providesTags: ['Unit'],
      }),
      getUnitCounts: build.query<GetUnitCountsApiResponse, GetUnitCountsApiArg>({
        query: () => ({ url: `/units/counts` }),
        providesTags: ['Unit'],
      }),
      getUnit: build.query<GetUnitApiResponse, GetUnitApiArg>({
        query: (queryArg) => ({ url: `/units/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Unit'],
      }),
      updateUnit: build.mutation<UpdateUnitApiResponse, UpdateUnitApiArg>({
        query: (queryArg) => ({
          url: `/units/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.unitUpdate,
        }),
        invalidatesTags: ['Unit'],
      }),
      deleteUnit: build.mutation<DeleteUnitApiResponse, DeleteUnitApiArg>({
        query: (queryArg) => ({
          url: `/units/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Unit'],
      }),
      listParties: build.query<ListPartiesApiResponse, ListPartiesApiArg>({
        query: (queryArg) => ({
          url: `/parties`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            kind: queryArg.kind,
          },
        }),
        providesTags: ['Party'],
      }),
      createParty: build.mutation<CreatePartyApiResponse, CreatePartyApiArg>({
        query: (queryArg) => ({ url: `/parties`, method: 'POST', body: queryArg.partyInput }),
        invalidatesTags: ['Party'],
      }),
      getParty: build.query<GetPartyApiResponse, GetPartyApiArg>({
        query: (queryArg) => ({ url: `/parties/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Party'],
      }),
      updateParty: build.mutation<UpdatePartyApiResponse, UpdatePartyApiArg>({
        query: (queryArg) => ({
          url: `/parties/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.partyUpdate,
        }),
        invalidatesTags: ['Party'],
      }),
      deleteParty: build.mutation<DeletePartyApiResponse, DeletePartyApiArg>({
        query: (queryArg) => ({
          url: `/parties/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Party'],
      }),
      listFloors: build.query<ListFloorsApiResponse, ListFloorsApiArg>({
        query: (queryArg) => ({
          url: `/floors`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            buildingId: queryArg.buildingId,
          },
        }),
        providesTags: ['Floor'],
      }),
      createFloor: build.mutation<CreateFloorApiResponse, CreateFloorApiArg>({
        query: (queryArg) => ({ url: `/floors`, method: 'POST', body: queryArg.floorInput }),
        invalidatesTags: ['Floor'],
      }),
      getFloor: build.query<GetFloorApiResponse, GetFloorApiArg>({
        query: (queryArg) => ({ url: `/floors/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Floor'],
      }),
      updateFloor: build.mutation<UpdateFloorApiResponse, UpdateFloorApiArg>({
        query: (queryArg) => ({
          url: `/floors/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.floorUpdate,
        }),
        invalidatesTags: ['Floor'],
      }),
      deleteFloor: build.mutation<DeleteFloorApiResponse, DeleteFloorApiArg>({
        query: (queryArg) => ({
          url: `/floors/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Floor'],
      }),
      listCharges: build.query<ListChargesApiResponse, ListChargesApiArg>({
        query: (queryArg) => ({
          url: `/charges`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            contractId: queryArg.contractId,
          },
        }),
        providesTags: ['Charge'],
      }),
      createFee: build.mutation<CreateFeeApiResponse, CreateFeeApiArg>({
        query: (queryArg) => ({ url: `/charges`, method: 'POST', body: queryArg.feeInput }),
        invalidatesTags: ['Charge'],
      }),
      voidFee: build.mutation<VoidFeeApiResponse, VoidFeeApiArg>({
        query: (queryArg) => ({
          url: `/charges/${encodeURIComponent(String(queryArg.id))}/void`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Charge'],
      }),
      getReceipt: build.query<GetReceiptApiResponse, GetReceiptApiArg>({
        query: (queryArg) => ({ url: `/receipts/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Receipt'],
      }),
      updateReceipt: build.mutation<UpdateReceiptApiResponse, UpdateReceiptApiArg>({
        query: (queryArg) => ({
          url: `/receipts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.receiptUpdate,
        }),
        invalidatesTags: ['Receipt'],
      }),
      getReceiptVoucher: build.query<GetReceiptVoucherApiResponse, GetReceiptVoucherApiArg>({
        query: (queryArg) => ({
          url: `/receipts/${encodeURIComponent(String(queryArg.id))}/voucher`,
        }),
        providesTags: ['Receipt'],
      }),
      getTenantStatement: build.query<GetTenantStatementApiResponse, GetTenantStatementApiArg>({
        query: (queryArg) => ({
          url: `/reports/tenant-statement`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            contractId: queryArg.contractId,
            partyId: queryArg.partyId,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['RentReport'],
      }),
      getAgeing: build.query<GetAgeingApiResponse, GetAgeingApiArg>({
        query: (queryArg) => ({
          url: `/reports/ageing`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            buildingId: queryArg.buildingId,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['RentReport'],
      }),
      getAgeingTotals: build.query<GetAgeingTotalsApiResponse, GetAgeingTotalsApiArg>({
        query: (queryArg) => ({
          url: `/reports/ageing/totals`,
          params: {
            buildingId: queryArg.buildingId,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['RentReport'],
      }),
      getRentRoll: build.query<GetRentRollApiResponse, GetRentRollApiArg>({
        query: (queryArg) => ({
          url: `/reports/rent-roll`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            buildingId: queryArg.buildingId,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['RentReport'],
      }),
      getRentRollTotals: build.query<GetRentRollTotalsApiResponse, GetRentRollTotalsApiArg>({
        query: (queryArg) => ({
          url: `/reports/rent-roll/totals`,
          params: {
            buildingId: queryArg.buildingId,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['RentReport'],
      }),
      getChequesOnHand: build.query<GetChequesOnHandApiResponse, GetChequesOnHandApiArg>({
        query: (queryArg) => ({
          url: `/reports/cheques-on-hand`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            direction: queryArg.direction,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['RentReport'],
      }),
      getTrialBalance: build.query<GetTrialBalanceApiResponse, GetTrialBalanceApiArg>({
        query: (queryArg) => ({
          url: `/reports/trial-balance`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['Ledger'],
      }),
      getAccountStatement: build.query<GetAccountStatementApiResponse, GetAccountStatementApiArg>({
        query: (queryArg) => ({
          url: `/reports/account-statement`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            accountId: queryArg.accountId,
            buildingId: queryArg.buildingId,
          },
        }),
        providesTags: ['Ledger'],
      }),
      getIncomeStatement: build.query<GetIncomeStatementApiResponse, GetIncomeStatementApiArg>({
        query: (queryArg) => ({
          url: `/reports/income-statement`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            buildingId: queryArg.buildingId,
          },
        }),
        providesTags: ['Ledger'],
      }),
      getBalanceSheet: build.query<GetBalanceSheetApiResponse, GetBalanceSheetApiArg>({
        query: (queryArg) => ({
          url: `/reports/balance-sheet`,
          params: {
            format: queryArg.format,
            westernDigits: queryArg.westernDigits,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ['Ledger'],
      }),
      searchRecords: build.query<SearchRecordsApiResponse, SearchRecordsApiArg>({
        query: (queryArg) => ({
          url: `/search`,
          params: {
            search: queryArg.search,
            group: queryArg.group,
          },
        }),
        providesTags: ['Dashboard'],
      }),
      createInvitation: build.mutation<CreateInvitationApiResponse, CreateInvitationApiArg>({
        query: (queryArg) => ({
          url: `/companies/${encodeURIComponent(String(queryArg.companyId))}/invites`,
          method: 'POST',
          body: queryArg.invitationInput,
        }),
        invalidatesTags: ['Membership'],
      }),
      listMemberships: build.query<ListMembershipsApiResponse, ListMembershipsApiArg>({
        query: (queryArg) => ({
          url: `/memberships`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            status: queryArg.status,
            role: queryArg.role,
            group: queryArg.group,
            partyId: queryArg.partyId,
          },
        }),
        providesTags: ['Membership'],
      }),
      getMembership: build.query<GetMembershipApiResponse, GetMembershipApiArg>({
        query: (queryArg) => ({ url: `/memberships/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Membership'],
      }),
      updateMembership: build.mutation<UpdateMembershipApiResponse, UpdateMembershipApiArg>({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.membershipUpdate,
        }),
        invalidatesTags: ['Membership'],
      }),
      deleteMembership: build.mutation<DeleteMembershipApiResponse, DeleteMembershipApiArg>({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Membership'],
      }),
      sendInvitationAgain: build.mutation<
        SendInvitationAgainApiResponse,
        SendInvitationAgainApiArg
      >({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}/resend`,
          method: 'POST',
        }),
        invalidatesTags: ['Membership'],
      }),
      getPermissionMatrix: build.query<GetPermissionMatrixApiResponse, GetPermissionMatrixApiArg>({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}/permissions`,
        }),
        providesTags: ['Membership'],
      }),
      replacePermissionMatrix: build.mutation<
        ReplacePermissionMatrixApiResponse,
        ReplacePermissionMatrixApiArg
      >({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}/permissions`,
          method: 'PUT',
          body: queryArg.permissionMatrixInput,
        }),
        invalidatesTags: ['Membership'],
      }),
      listPermissionPresets: build.query<
        ListPermissionPresetsApiResponse,
        ListPermissionPresetsApiArg
      >({
        query: () => ({ url: `/permission-presets` }),
        providesTags: ['Membership'],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({ url: `/auth/signup`, method: 'POST', body: queryArg.signUpInput }),
        invalidatesTags: ['Auth'],
      }),
      createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.signInInput }),
        invalidatesTags: ['Auth'],
      }),
      deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      requestEmailVerification: build.mutation<
        RequestEmailVerificationApiResponse,
        RequestEmailVerificationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/email-verifications`,
          method: 'POST',
          params: {
            keepRecentCode: queryArg.keepRecentCode,
          },
        }),
        invalidatesTags: ['Auth'],
      }),
      confirmEmailVerification: build.mutation<
        ConfirmEmailVerificationApiResponse,
        ConfirmEmailVerificationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/email-verifications/confirm`,
          method: 'POST',
          body: queryArg.codeInput,
        }),
        invalidatesTags: ['Auth', 'Me'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-resets`,
          method: 'POST',
          body: queryArg.passwordResetInput,
        }),
        invalidatesTags: ['Auth'],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-resets/confirm`,
          method: 'POST',
          body: queryArg.passwordResetConfirmation,
        }),
        invalidatesTags: ['Auth'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['Me'],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'DELETE', body: queryArg.accountDeletion }),
        invalidatesTags: ['Me'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.userUpdate }),
        invalidatesTags: ['Me'],
      }),
      replacePassword: build.mutation<ReplacePasswordApiResponse, ReplacePasswordApiArg>({
        query: (queryArg) => ({
          url: `/me/password`,
          method: 'PUT',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['Me'],
      }),
      replaceEmail: build.mutation<ReplaceEmailApiResponse, ReplaceEmailApiArg>({
        query: (queryArg) => ({ url: `/me/email`, method: 'PUT', body: queryArg.emailChange }),
        invalidatesTags: ['Me'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListAttachmentsApiResponse =
  /** status 200 Successful Response */ PageAttachmentResponse;
export type ListAttachmentsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  parentType:
    'contract' | 'unit' | 'building' | 'party' | 'cheque' | 'journal_entry' | 'case' | 'request';
  parentId: string;
};
export type CreateAttachmentApiResponse = /** status 201 Successful Response */ AttachmentResponse;
export type CreateAttachmentApiArg = {
  attachmentForm: {
    batchId: string;
    parentType:
      'contract' | 'unit' | 'building' | 'party' | 'cheque' | 'journal_entry' | 'case' | 'request';
    parentId: string;
    description?: string | null;
    /** Orders the batch. Sending a file to its index again returns the first record. */
    batchIndex?: number | null;
    /** Replaces the name of the `file` part. */
    fileName?: string | null;
    isShared?: boolean;
    file: Blob;
  };
};
export type GetAttachmentApiResponse = /** status 200 Successful Response */ AttachmentResponse;
export type GetAttachmentApiArg = {
  id: string;
};
export type UpdateAttachmentApiResponse = /** status 200 Successful Response */ AttachmentResponse;
export type UpdateAttachmentApiArg = {
  id: string;
  attachmentUpdate: AttachmentUpdate;
};
export type DeleteAttachmentApiResponse = unknown;
export type DeleteAttachmentApiArg = {
  id: string;
};
export type GetAttachmentContentApiResponse = /** status 200 Successful Response */ Blob;
export type GetAttachmentContentApiArg = {
  id: string;
};
export type GetAttachmentThumbnailApiResponse = /** status 200 Successful Response */ Blob;
export type GetAttachmentThumbnailApiArg = {
  id: string;
};
export type ListAuditEventsApiResponse =
  /** status 200 Successful Response */ PageAuditEventResponse;
export type ListAuditEventsApiArg = {
  limit?: number;
  cursor?: string | null;
  entity?: string | null;
  entityId?: string | null;
  /** Selects the events of a record and of the records under it. */
  recordId?: string | null;
  userId?: string | null;
  dateFrom?: string | null;
  dateTo?: string | null;
};
export type ListAuditEntitiesApiResponse = /** status 200 Successful Response */ PageStr;
export type ListAuditEntitiesApiArg = void;
export type ListAuditAuthorsApiResponse = /** status 200 Successful Response */ PageAuditAuthor;
export type ListAuditAuthorsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
};
export type ListContractActivityApiResponse =
  /** status 200 Successful Response */ PageAuditEventResponse;
export type ListContractActivityApiArg = {
  id: string;
  limit?: number;
  cursor?: string | null;
};
export type ListBankAccountsApiResponse =
  /** status 200 Successful Response */ PageBankAccountResponse;
export type ListBankAccountsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
};
export type CreateBankAccountApiResponse =
  /** status 201 Successful Response */ BankAccountResponse;
export type CreateBankAccountApiArg = {
  bankAccountInput: BankAccountInput;
};
export type GetBankAccountApiResponse = /** status 200 Successful Response */ BankAccountResponse;
export type GetBankAccountApiArg = {
  id: string;
};
export type UpdateBankAccountApiResponse =
  /** status 200 Successful Response */ BankAccountResponse;
export type UpdateBankAccountApiArg = {
  id: string;
  bankAccountUpdate: BankAccountUpdate;
};
export type DeleteBankAccountApiResponse = unknown;
export type DeleteBankAccountApiArg = {
  id: string;
};
export type ListBanksApiResponse = /** status 200 Successful Response */ BankResponse[];
export type ListBanksApiArg = void;
export type ListCasesApiResponse = /** status 200 Successful Response */ PageCaseSummary;
export type ListCasesApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  status?: ('open' | 'in_progress' | 'closed') | null;
  excludeClosed?: boolean;
  assigneeId?: string | null;
  partyId?: string | null;
  contractId?: string | null;
  chequeId?: string | null;
};
export type CreateCaseApiResponse = /** status 201 Successful Response */ CaseResponse;
export type CreateCaseApiArg = {
  caseInput: CaseInput;
};
export type GetCaseApiResponse = /** status 200 Successful Response */ CaseResponse;
export type GetCaseApiArg = {
  id: string;
};
export type UpdateCaseApiResponse = /** status 200 Successful Response */ CaseResponse;
export type UpdateCaseApiArg = {
  id: string;
  caseUpdate: CaseUpdate;
};
export type DeleteCaseApiResponse = unknown;
export type DeleteCaseApiArg = {
  id: string;
};
export type StartCaseApiResponse = /** status 200 Successful Response */ CaseResponse;
export type StartCaseApiArg = {
  id: string;
  caseTransitionInput: CaseTransitionInput;
};
export type CloseCaseApiResponse = /** status 200 Successful Response */ CaseResponse;
export type CloseCaseApiArg = {
  id: string;
  caseTransitionInput: CaseTransitionInput;
};
export type ReopenCaseApiResponse = /** status 200 Successful Response */ CaseResponse;
export type ReopenCaseApiArg = {
  id: string;
  caseTransitionInput: CaseTransitionInput;
};
export type AddCaseNoteApiResponse = /** status 201 Successful Response */ CaseResponse;
export type AddCaseNoteApiArg = {
  id: string;
  caseNoteInput: CaseNoteInput;
};
export type ListCaseTimelineApiResponse =
  /** status 200 Successful Response */ PageCaseTimelineItem;
export type ListCaseTimelineApiArg = {
  id: string;
  limit?: number;
  cursor?: string | null;
};
export type ListHearingsApiResponse = /** status 200 Successful Response */ PageHearingResponse;
export type ListHearingsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  caseId?: string | null;
};
export type CreateHearingApiResponse = /** status 201 Successful Response */ HearingResponse;
export type CreateHearingApiArg = {
  hearingInput: HearingInput;
};
export type GetHearingApiResponse = /** status 200 Successful Response */ HearingResponse;
export type GetHearingApiArg = {
  id: string;
};
export type UpdateHearingApiResponse = /** status 200 Successful Response */ HearingResponse;
export type UpdateHearingApiArg = {
  id: string;
  hearingUpdate: HearingUpdate;
};
export type DeleteHearingApiResponse = unknown;
export type DeleteHearingApiArg = {
  id: string;
};
export type ListChequesApiResponse = /** status 200 Successful Response */ PageChequeListItem;
export type ListChequesApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  direction?: ('in' | 'out') | null;
  status?: ('pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled') | null;
  /** `open` is pending, deposited, or bounced and in need of action. */
  state?: ('open' | 'due_soon' | 'to_deposit' | 'needs_action') | null;
  bank?: string | null;
  dueFrom?: string | null;
  dueTo?: string | null;
  contractId?: string | null;
  partyId?: string | null;
  depositBatchId?: string | null;
  /** By due date. */
  order?: 'asc' | 'desc';
};
export type CreateChequeApiResponse = /** status 201 Successful Response */ ChequeResponse;
export type CreateChequeApiArg = {
  chequeInput: ChequeInput;
};
export type GetChequeTotalsApiResponse = /** status 200 Successful Response */ ChequeTotals;
export type GetChequeTotalsApiArg = {
  search?: string | null;
  direction?: ('in' | 'out') | null;
  status?: ('pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled') | null;
  /** `open` is pending, deposited, or bounced and in need of action. */
  state?: ('open' | 'due_soon' | 'to_deposit' | 'needs_action') | null;
  bank?: string | null;
  dueFrom?: string | null;
  dueTo?: string | null;
  contractId?: string | null;
  partyId?: string | null;
  depositBatchId?: string | null;
};
export type ListChequeBanksApiResponse = /** status 200 Successful Response */ string[];
export type ListChequeBanksApiArg = void;
export type ListDuplicateChequesApiResponse = /** status 200 Successful Response */ ChequeSummary[];
export type ListDuplicateChequesApiArg = {
  number: string;
  bank: string;
};
export type ClearChequesApiResponse = /** status 200 Successful Response */ BatchClearingResponse;
export type ClearChequesApiArg = {
  batchClearingInput: BatchClearingInput;
};
export type GetChequeApiResponse = /** status 200 Successful Response */ ChequeResponse;
export type GetChequeApiArg = {
  id: string;
};
export type UpdateChequeApiResponse = /** status 200 Successful Response */ ChequeResponse;
export type UpdateChequeApiArg = {
  id: string;
  chequeUpdate: ChequeUpdate;
};
export type DeleteChequeApiResponse = unknown;
export type DeleteChequeApiArg = {
  id: string;
};
export type DepositChequeApiResponse = /** status 200 Successful Response */ ChequeResponse;
export type DepositChequeApiArg = {
  id: string;
  body: TransitionInput | null;
};
export type ClearChequeApiResponse = /** status 200 Successful Response */ ChequeResponse;
export type ClearChequeApiArg = {
  id: string;
  body: TransitionInput | null;
};
export type BounceChequeApiResponse = /** status 200 Successful Response */ ChequeResponse;
export type BounceChequeApiArg = {
  id: string;
  body: TransitionInput | null;
};
export type CancelChequeApiResponse = /** status 200 Successful Response */ ChequeResponse;
export type CancelChequeApiArg = {
  id: string;
  body: TransitionInput | null;
};
export type DismissBounceApiResponse = /** status 200 Successful Response */ ChequeResponse;
export type DismissBounceApiArg = {
  id: string;
};
export type ListDepositBatchesApiResponse =
  /** status 200 Successful Response */ PageDepositBatchResponse;
export type ListDepositBatchesApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
};
export type CreateDepositBatchApiResponse =
  /** status 201 Successful Response */ DepositBatchResponse;
export type CreateDepositBatchApiArg = {
  depositBatchInput: DepositBatchInput;
};
export type GetDepositBatchApiResponse = /** status 200 Successful Response */ DepositBatchResponse;
export type GetDepositBatchApiArg = {
  id: string;
};
export type GetDepositSlipApiResponse = /** status 200 Successful Response */ Blob;
export type GetDepositSlipApiArg = {
  id: string;
  westernDigits?: boolean;
};
export type ListCompaniesApiResponse = /** status 200 Successful Response */ PageCompanyResponse;
export type ListCompaniesApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
};
export type CreateCompanyApiResponse = /** status 201 Successful Response */ CompanyResponse;
export type CreateCompanyApiArg = {
  companyInput: CompanyInput;
};
export type GetCompanyApiResponse = /** status 200 Successful Response */ CompanyResponse;
export type GetCompanyApiArg = {
  companyId: string;
};
export type UpdateCompanyApiResponse = /** status 200 Successful Response */ CompanyResponse;
export type UpdateCompanyApiArg = {
  companyId: string;
  companyUpdate: CompanyUpdate;
};
export type ListCountriesApiResponse = /** status 200 Successful Response */ PageCountryResponse;
export type ListCountriesApiArg = void;
export type ListStaffApiResponse = /** status 200 Successful Response */ PageStaffResponse;
export type ListStaffApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  isTechnician?: boolean | null;
  /** Selects those who can view it. */
  screen?:
    | (
        | 'contracts'
        | 'properties'
        | 'parties'
        | 'payments'
        | 'cheques'
        | 'accounting'
        | 'cases'
        | 'requests'
        | 'visits'
        | 'audit'
      )
    | null;
};
export type ListHolidaysApiResponse = /** status 200 Successful Response */ PageHolidayResponse;
export type ListHolidaysApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  dateFrom?: string | null;
  dateTo?: string | null;
};
export type CreateHolidayApiResponse = /** status 201 Successful Response */ HolidayResponse;
export type CreateHolidayApiArg = {
  holidayInput: HolidayInput;
};
export type CreateHolidaysApiResponse = /** status 201 Successful Response */ PageHolidayResponse;
export type CreateHolidaysApiArg = {
  holidayBatchInput: HolidayBatchInput;
};
export type ListHolidaySuggestionsApiResponse =
  /** status 200 Successful Response */ PageHolidaySuggestion;
export type ListHolidaySuggestionsApiArg = {
  year: number;
};
export type GetHolidayApiResponse = /** status 200 Successful Response */ HolidayResponse;
export type GetHolidayApiArg = {
  id: string;
};
export type UpdateHolidayApiResponse = /** status 200 Successful Response */ HolidayResponse;
export type UpdateHolidayApiArg = {
  id: string;
  holidayUpdate: HolidayUpdate;
};
export type DeleteHolidayApiResponse = unknown;
export type DeleteHolidayApiArg = {
  id: string;
};
export type ListContractsApiResponse = /** status 200 Successful Response */ PageContractSummary;
export type ListContractsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  status?: ('draft' | 'active' | 'expired' | 'terminated') | null;
  unitId?: string | null;
  buildingId?: string | null;
  partyId?: string | null;
  isLease?: boolean | null;
};
export type CreateContractApiResponse = /** status 201 Successful Response */ ContractResponse;
export type CreateContractApiArg = {
  leaseInput: LeaseInput;
};
export type GetContractApiResponse = /** status 200 Successful Response */ ContractResponse;
export type GetContractApiArg = {
  id: string;
};
export type UpdateContractApiResponse = /** status 200 Successful Response */ ContractResponse;
export type UpdateContractApiArg = {
  id: string;
  leaseUpdate: LeaseUpdate;
};
export type DeleteContractApiResponse = unknown;
export type DeleteContractApiArg = {
  id: string;
};
export type ListCustomerLeasesApiResponse = /** status 200 Successful Response */ PageCustomerLease;
export type ListCustomerLeasesApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type GetDashboardApiResponse = /** status 200 Successful Response */ Dashboard;
export type GetDashboardApiArg = void;
export type ListActionItemsApiResponse = /** status 200 Successful Response */ PageActionItem;
export type ListActionItemsApiArg = {
  limit?: number;
  cursor?: string | null;
  kind:
    | 'bounced_cheque'
    | 'cheque_to_deposit'
    | 'hearing'
    | 'visit_to_confirm'
    | 'arrears'
    | 'ending_lease'
    | 'unsettled_lease';
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettingsResponse;
export type GetNotificationSettingsApiArg = void;
export type ReplaceNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettingsResponse;
export type ReplaceNotificationSettingsApiArg = {
  notificationSettingsInput: NotificationSettingsInput;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Health;
export type GetReadinessApiArg = void;
export type CreateImportApiResponse =
  | (/** status 200 Successful Response */ ImportResult | AcceptedJob)
  | /** status 202 Accepted */ AcceptedJob;
export type CreateImportApiArg = {
  importForm: {
    kind: 'units' | 'contracts' | 'cheques' | 'balances';
    dryRun?: boolean;
    file: Blob;
  };
};
export type GetImportTemplateApiResponse = /** status 200 Successful Response */ Blob;
export type GetImportTemplateApiArg = {
  kind: 'units' | 'contracts' | 'cheques' | 'balances';
};
export type ExportUnitsApiResponse = /** status 200 Successful Response */ Blob;
export type ExportUnitsApiArg = {
  format?: 'xlsx';
  westernDigits?: boolean;
  search?: string | null;
  buildingId?: string | null;
  floorId?: string | null;
  status?: ('vacant' | 'rented' | 'renewing') | null;
  type?: ('flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other') | null;
};
export type ExportContractsApiResponse = /** status 200 Successful Response */ Blob;
export type ExportContractsApiArg = {
  format?: 'xlsx';
  westernDigits?: boolean;
  search?: string | null;
  status?: ('draft' | 'active' | 'expired' | 'terminated') | null;
  unitId?: string | null;
  buildingId?: string | null;
  partyId?: string | null;
  isLease?: boolean | null;
};
export type ExportChequesApiResponse = /** status 200 Successful Response */ Blob;
export type ExportChequesApiArg = {
  format?: 'xlsx';
  westernDigits?: boolean;
  search?: string | null;
  direction?: ('in' | 'out') | null;
  status?: ('pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled') | null;
  /** `open` is pending, deposited, or bounced and in need of action. */
  state?: ('open' | 'due_soon' | 'to_deposit' | 'needs_action') | null;
  bank?: string | null;
  dueFrom?: string | null;
  dueTo?: string | null;
  contractId?: string | null;
  partyId?: string | null;
  depositBatchId?: string | null;
};
export type GetJobApiResponse = /** status 200 Successful Response */ JobResponse;
export type GetJobApiArg = {
  id: string;
};
export type GetJobContentApiResponse = unknown;
export type GetJobContentApiArg = {
  id: string;
};
export type ActivateContractApiResponse = /** status 200 Successful Response */ ContractResponse;
export type ActivateContractApiArg = {
  id: string;
};
export type GetLeaseAccountApiResponse = /** status 200 Successful Response */ LeaseAccount;
export type GetLeaseAccountApiArg = {
  id: string;
};
export type PreviewRenewalApiResponse = /** status 200 Successful Response */ RenewalPreview;
export type PreviewRenewalApiArg = {
  id: string;
};
export type RenewContractApiResponse = /** status 201 Successful Response */ ContractResponse;
export type RenewContractApiArg = {
  id: string;
  body: RenewalInput | null;
};
export type PreviewTerminationApiResponse =
  /** status 200 Successful Response */ TerminationPreview;
export type PreviewTerminationApiArg = {
  id: string;
  /** Default: today. */
  terminationDate?: string | null;
};
export type TerminateContractApiResponse = /** status 200 Successful Response */ ContractResponse;
export type TerminateContractApiArg = {
  id: string;
  body: TerminationInput | null;
};
export type PreviewSettlementApiResponse = /** status 200 Successful Response */ SettlementPreview;
export type PreviewSettlementApiArg = {
  id: string;
};
export type SettleContractApiResponse = /** status 200 Successful Response */ ContractResponse;
export type SettleContractApiArg = {
  id: string;
  body: SettlementInput | null;
};
export type PreviewScheduleApiResponse = /** status 200 Successful Response */ SchedulePreview;
export type PreviewScheduleApiArg = {
  startDate: string;
  endDate: string;
  amount?: string | null;
  /** In place of `amount`. */
  monthlyRent?: string | null;
  paymentIntervalMonths?: 1 | 2 | 3 | 4 | 6 | 12;
  vatRate?: string;
  firstChequeNumber?: string | null;
};
export type CreateReceiptApiResponse = /** status 201 Successful Response */ ReceiptResponse;
export type CreateReceiptApiArg = {
  receiptInput: ReceiptInput;
};
export type ListReceiptsApiResponse = /** status 200 Successful Response */ PageReceiptSummary;
export type ListReceiptsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  contractId?: string | null;
  chequeId?: string | null;
  dateFrom?: string | null;
  dateTo?: string | null;
  /** Selects the rent receipts that are neither voided nor opening. */
  state?: 'collected' | null;
};
export type VoidReceiptApiResponse = /** status 200 Successful Response */ ReceiptResponse;
export type VoidReceiptApiArg = {
  id: string;
  body: VoidInput | null;
};
export type InitializeLedgerApiResponse =
  | (/** status 200 Successful Response */ LedgerSettingsResponse | AcceptedJob)
  | /** status 202 Accepted */ AcceptedJob;
export type InitializeLedgerApiArg = {
  ledgerInitializationInput: LedgerInitializationInput;
};
export type GetLedgerSettingsApiResponse =
  /** status 200 Successful Response */ LedgerSettingsResponse;
export type GetLedgerSettingsApiArg = void;
export type UpdateLedgerSettingsApiResponse =
  /** status 200 Successful Response */ LedgerSettingsResponse;
export type UpdateLedgerSettingsApiArg = {
  ledgerSettingsUpdate: LedgerSettingsUpdate;
};
export type ListAccountsApiResponse = /** status 200 Successful Response */ PageAccountResponse;
export type ListAccountsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  type?: ('asset' | 'liability' | 'equity' | 'income' | 'expense') | null;
  isArchived?: boolean | null;
  isControl?: boolean | null;
};
export type CreateAccountApiResponse = /** status 201 Successful Response */ AccountResponse;
export type CreateAccountApiArg = {
  accountInput: AccountInput;
};
export type GetAccountApiResponse = /** status 200 Successful Response */ AccountResponse;
export type GetAccountApiArg = {
  id: string;
};
export type UpdateAccountApiResponse = /** status 200 Successful Response */ AccountResponse;
export type UpdateAccountApiArg = {
  id: string;
  accountUpdate: AccountUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  id: string;
};
export type GetAccountLedgerApiResponse = /** status 200 Successful Response */ AccountLedger;
export type GetAccountLedgerApiArg = {
  id: string;
  limit?: number;
  cursor?: string | null;
  dateFrom?: string;
  dateTo?: string;
  buildingId?: string | null;
};
export type ListJournalEntriesApiResponse =
  /** status 200 Successful Response */ PageJournalEntrySummary;
export type ListJournalEntriesApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  dateFrom?: string | null;
  dateTo?: string | null;
  posted?: boolean | null;
  sourceId?: string | null;
};
export type CreateJournalEntryApiResponse =
  /** status 201 Successful Response */ JournalEntryResponse;
export type CreateJournalEntryApiArg = {
  journalEntryInput: JournalEntryInput;
};
export type GetJournalEntryApiResponse = /** status 200 Successful Response */ JournalEntryResponse;
export type GetJournalEntryApiArg = {
  id: string;
};
export type UpdateJournalEntryApiResponse =
  /** status 200 Successful Response */ JournalEntryResponse;
export type UpdateJournalEntryApiArg = {
  id: string;
  journalEntryUpdate: JournalEntryUpdate;
};
export type DeleteJournalEntryApiResponse = unknown;
export type DeleteJournalEntryApiArg = {
  id: string;
};
export type PostJournalEntryApiResponse =
  /** status 200 Successful Response */ JournalEntryResponse;
export type PostJournalEntryApiArg = {
  id: string;
  body: JournalPostingInput | null;
};
export type ReverseJournalEntryApiResponse =
  /** status 200 Successful Response */ JournalEntryResponse;
export type ReverseJournalEntryApiArg = {
  id: string;
  body: JournalReversalInput | null;
};
export type ListRequestsApiResponse = /** status 200 Successful Response */ PageRequestSummary;
export type ListRequestsApiArg = {
  unitId?: string | null;
  buildingId?: string | null;
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  status?: ('open' | 'in_progress' | 'done') | null;
  type?: ('maintenance' | 'material' | 'other') | null;
  assigneeId?: string | null;
};
export type CreateRequestApiResponse = /** status 201 Successful Response */ RequestDetail;
export type CreateRequestApiArg = {
  requestInput: RequestInput;
};
export type GetRequestApiResponse = /** status 200 Successful Response */ RequestDetail;
export type GetRequestApiArg = {
  id: string;
};
export type UpdateRequestApiResponse = /** status 200 Successful Response */ RequestDetail;
export type UpdateRequestApiArg = {
  id: string;
  requestUpdate: RequestUpdate;
};
export type DeleteRequestApiResponse = unknown;
export type DeleteRequestApiArg = {
  id: string;
};
export type StartRequestApiResponse = /** status 200 Successful Response */ RequestDetail;
export type StartRequestApiArg = {
  id: string;
};
export type CompleteRequestApiResponse = /** status 200 Successful Response */ RequestDetail;
export type CompleteRequestApiArg = {
  id: string;
};
export type ReopenRequestApiResponse = /** status 200 Successful Response */ RequestDetail;
export type ReopenRequestApiArg = {
  id: string;
};
export type ListRequestCommentsApiResponse =
  /** status 200 Successful Response */ PageRequestCommentResponse;
export type ListRequestCommentsApiArg = {
  id: string;
  limit?: number;
  cursor?: string | null;
};
export type CreateRequestCommentApiResponse =
  /** status 201 Successful Response */ RequestCommentResponse;
export type CreateRequestCommentApiArg = {
  id: string;
  requestCommentInput: RequestCommentInput;
};
export type ListTargetsApiResponse = /** status 200 Successful Response */ PageTargetResponse;
export type ListTargetsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  targetId?: string | null;
};
export type ListVisitsApiResponse = /** status 200 Successful Response */ PageVisitSummary;
export type ListVisitsApiArg = {
  unitId?: string | null;
  buildingId?: string | null;
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  status?: ('requested' | 'confirmed' | 'rescheduled' | 'cancelled' | 'done') | null;
  /** Neither cancelled nor done. */
  isBooked?: boolean | null;
  isOnHoliday?: boolean | null;
  dateFrom?: string | null;
  dateTo?: string | null;
  requestId?: string | null;
  technicianId?: string | null;
};
export type CreateVisitApiResponse = /** status 201 Successful Response */ VisitDetail;
export type CreateVisitApiArg = {
  visitInput: VisitInput;
};
export type GetVisitCalendarApiResponse = /** status 200 Successful Response */ VisitCalendar;
export type GetVisitCalendarApiArg = {
  month: string;
};
export type ListVisitConflictsApiResponse = /** status 200 Successful Response */ VisitConflicts;
export type ListVisitConflictsApiArg = {
  start: string;
};
export type GetVisitApiResponse = /** status 200 Successful Response */ VisitDetail;
export type GetVisitApiArg = {
  id: string;
};
export type UpdateVisitApiResponse = /** status 200 Successful Response */ VisitDetail;
export type UpdateVisitApiArg = {
  id: string;
  visitUpdate: VisitUpdate;
};
export type ConfirmVisitApiResponse = /** status 200 Successful Response */ VisitDetail;
export type ConfirmVisitApiArg = {
  id: string;
  body: VisitConfirmationInput | null;
};
export type RescheduleVisitApiResponse = /** status 200 Successful Response */ VisitDetail;
export type RescheduleVisitApiArg = {
  id: string;
  visitRescheduleInput: VisitRescheduleInput;
};
export type CancelVisitApiResponse = /** status 200 Successful Response */ VisitDetail;
export type CancelVisitApiArg = {
  id: string;
  body: VisitCancellationInput | null;
};
export type CompleteVisitApiResponse = /** status 200 Successful Response */ VisitDetail;
export type CompleteVisitApiArg = {
  id: string;
};
export type ListBuildingsApiResponse = /** status 200 Successful Response */ PageBuildingResponse;
export type ListBuildingsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  /** Only buildings that have a unit with this status. */
  unitStatus?: ('vacant' | 'rented' | 'renewing') | null;
};
export type CreateBuildingApiResponse = /** status 201 Successful Response */ BuildingResponse;
export type CreateBuildingApiArg = {
  buildingInput: BuildingInput;
};
export type GetBuildingApiResponse = /** status 200 Successful Response */ BuildingResponse;
export type GetBuildingApiArg = {
  id: string;
};
export type UpdateBuildingApiResponse = /** status 200 Successful Response */ BuildingResponse;
export type UpdateBuildingApiArg = {
  id: string;
  buildingUpdate: BuildingUpdate;
};
export type DeleteBuildingApiResponse = unknown;
export type DeleteBuildingApiArg = {
  id: string;
};
export type CreateFloorBatchApiResponse = /** status 201 Successful Response */ BuildingResponse;
export type CreateFloorBatchApiArg = {
  id: string;
  floorBatchInput: FloorBatchInput;
};
export type ListUnitsApiResponse = /** status 200 Successful Response */ PageUnitResponse;
export type ListUnitsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  buildingId?: string | null;
  floorId?: string | null;
  status?: ('vacant' | 'rented' | 'renewing') | null;
  type?: ('flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other') | null;
};
export type CreateUnitApiResponse = /** status 201 Successful Response */ UnitResponse;
export type CreateUnitApiArg = {
  unitInput: UnitInput;
};
export type ListGridFloorsApiResponse = /** status 200 Successful Response */ PageGridFloor;
export type ListGridFloorsApiArg = {
  limit?: number;
  cursor?: string | null;
  buildingId: string;
};
export type GetUnitCountsApiResponse = /** status 200 Successful Response */ UnitCounts;
export type GetUnitCountsApiArg = void;
export type GetUnitApiResponse = /** status 200 Successful Response */ UnitResponse;
export type GetUnitApiArg = {
  id: string;
};
export type UpdateUnitApiResponse = /** status 200 Successful Response */ UnitResponse;
export type UpdateUnitApiArg = {
  id: string;
  unitUpdate: UnitUpdate;
};
export type DeleteUnitApiResponse = unknown;
export type DeleteUnitApiArg = {
  id: string;
};
export type ListPartiesApiResponse = /** status 200 Successful Response */ PagePartyResponse;
export type ListPartiesApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  kind?: ('person' | 'company') | null;
};
export type CreatePartyApiResponse = /** status 201 Successful Response */ PartyResponse;
export type CreatePartyApiArg = {
  partyInput: PartyInput;
};
export type GetPartyApiResponse = /** status 200 Successful Response */ PartyResponse;
export type GetPartyApiArg = {
  id: string;
};
export type UpdatePartyApiResponse = /** status 200 Successful Response */ PartyResponse;
export type UpdatePartyApiArg = {
  id: string;
  partyUpdate: PartyUpdate;
};
export type DeletePartyApiResponse = unknown;
export type DeletePartyApiArg = {
  id: string;
};
export type ListFloorsApiResponse = /** status 200 Successful Response */ PageFloorResponse;
export type ListFloorsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  buildingId?: string | null;
};
export type CreateFloorApiResponse = /** status 201 Successful Response */ FloorResponse;
export type CreateFloorApiArg = {
  floorInput: FloorInput;
};
export type GetFloorApiResponse = /** status 200 Successful Response */ FloorResponse;
export type GetFloorApiArg = {
  id: string;
};
export type UpdateFloorApiResponse = /** status 200 Successful Response */ FloorResponse;
export type UpdateFloorApiArg = {
  id: string;
  floorUpdate: FloorUpdate;
};
export type DeleteFloorApiResponse = unknown;
export type DeleteFloorApiArg = {
  id: string;
};
export type ListChargesApiResponse = /** status 200 Successful Response */ PageChargeResponse;
export type ListChargesApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  contractId: string;
};
export type CreateFeeApiResponse = /** status 201 Successful Response */ ChargeResponse;
export type CreateFeeApiArg = {
  feeInput: FeeInput;
};
export type VoidFeeApiResponse = /** status 200 Successful Response */ ChargeResponse;
export type VoidFeeApiArg = {
  id: string;
  body: VoidInput | null;
};
export type GetReceiptApiResponse = /** status 200 Successful Response */ ReceiptResponse;
export type GetReceiptApiArg = {
  id: string;
};
export type UpdateReceiptApiResponse = /** status 200 Successful Response */ ReceiptResponse;
export type UpdateReceiptApiArg = {
  id: string;
  receiptUpdate: ReceiptUpdate;
};
export type GetReceiptVoucherApiResponse = /** status 200 Successful Response */ Blob;
export type GetReceiptVoucherApiArg = {
  id: string;
};
export type GetTenantStatementApiResponse = /** status 200 Successful Response */ TenantStatement;
export type GetTenantStatementApiArg = {
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  contractId?: string | null;
  /** Covers all leases of the tenant. */
  partyId?: string | null;
  dateFrom?: string | null;
  /** Default and latest: today. */
  dateTo?: string | null;
};
export type GetAgeingApiResponse = /** status 200 Successful Response */ PageAgeingRow;
export type GetAgeingApiArg = {
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  limit?: number;
  cursor?: string | null;
  buildingId?: string | null;
  /** Default and latest: today. */
  dateTo?: string | null;
};
export type GetAgeingTotalsApiResponse = /** status 200 Successful Response */ AgeingTotals;
export type GetAgeingTotalsApiArg = {
  buildingId?: string | null;
  /** Default and latest: today. */
  dateTo?: string | null;
};
export type GetRentRollApiResponse = /** status 200 Successful Response */ PageRentRollRow;
export type GetRentRollApiArg = {
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  limit?: number;
  cursor?: string | null;
  buildingId?: string | null;
  /** Default and latest: today. */
  dateTo?: string | null;
};
export type GetRentRollTotalsApiResponse = /** status 200 Successful Response */ RentRollTotals;
export type GetRentRollTotalsApiArg = {
  buildingId?: string | null;
  /** Default and latest: today. */
  dateTo?: string | null;
};
export type GetChequesOnHandApiResponse = /** status 200 Successful Response */ PageChequeListItem;
export type GetChequesOnHandApiArg = {
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  limit?: number;
  cursor?: string | null;
  direction?: 'in' | 'out';
  /** The first due date. */
  dateFrom?: string | null;
  /** The last due date. */
  dateTo?: string | null;
};
export type GetTrialBalanceApiResponse = /** status 200 Successful Response */ TrialBalance;
export type GetTrialBalanceApiArg = {
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  /** Default: the fiscal year's start. */
  dateFrom?: string | null;
  /** Default: today. */
  dateTo?: string | null;
};
export type GetAccountStatementApiResponse = /** status 200 Successful Response */ AccountStatement;
export type GetAccountStatementApiArg = {
  limit?: number;
  cursor?: string | null;
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  /** Default: the fiscal year's start. */
  dateFrom?: string | null;
  /** Default: today. */
  dateTo?: string | null;
  accountId: string;
  buildingId?: string | null;
};
export type GetIncomeStatementApiResponse = /** status 200 Successful Response */ IncomeStatement;
export type GetIncomeStatementApiArg = {
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  /** Default: the fiscal year's start. */
  dateFrom?: string | null;
  /** Default: today. */
  dateTo?: string | null;
  buildingId?: string | null;
};
export type GetBalanceSheetApiResponse = /** status 200 Successful Response */ BalanceSheet;
export type GetBalanceSheetApiArg = {
  format?: 'json' | 'pdf' | 'xlsx';
  westernDigits?: boolean;
  /** Default: today. */
  dateTo?: string | null;
};
export type SearchRecordsApiResponse = /** status 200 Successful Response */ SearchResults;
export type SearchRecordsApiArg = {
  search: string;
  /** Returns up to 50 records of one group, instead of 5 of each. */
  group?: ('parties' | 'units' | 'contracts' | 'cheques' | 'cases') | null;
};
export type CreateInvitationApiResponse = /** status 201 Successful Response */ MembershipResponse;
export type CreateInvitationApiArg = {
  companyId: string;
  invitationInput: InvitationInput;
};
export type ListMembershipsApiResponse =
  /** status 200 Successful Response */ PageMembershipResponse;
export type ListMembershipsApiArg = {
  limit?: number;
  cursor?: string | null;
  search?: string | null;
  /** Without it, removed memberships are left out. */
  status?: ('invited' | 'active' | 'removed') | null;
  role?: ('owner' | 'admin' | 'member' | 'customer') | null;
  group?: ('staff' | 'customers') | null;
  partyId?: string | null;
};
export type GetMembershipApiResponse = /** status 200 Successful Response */ MembershipResponse;
export type GetMembershipApiArg = {
  id: string;
};
export type UpdateMembershipApiResponse = /** status 200 Successful Response */ MembershipResponse;
export type UpdateMembershipApiArg = {
  id: string;
  membershipUpdate: MembershipUpdate;
};
export type DeleteMembershipApiResponse = unknown;
export type DeleteMembershipApiArg = {
  id: string;
};
export type SendInvitationAgainApiResponse =
  /** status 200 Successful Response */ MembershipResponse;
export type SendInvitationAgainApiArg = {
  id: string;
};
export type GetPermissionMatrixApiResponse = /** status 200 Successful Response */ PermissionMatrix;
export type GetPermissionMatrixApiArg = {
  id: string;
};
export type ReplacePermissionMatrixApiResponse =
  /** status 200 Successful Response */ PermissionMatrix;
export type ReplacePermissionMatrixApiArg = {
  id: string;
  permissionMatrixInput: PermissionMatrixInput;
};
export type ListPermissionPresetsApiResponse =
  /** status 200 Successful Response */ PagePermissionPresetResponse;
export type ListPermissionPresetsApiArg = void;
export type CreateUserApiResponse = /** status 201 Successful Response */ SessionToken;
export type CreateUserApiArg = {
  signUpInput: SignUpInput;
};
export type CreateSessionApiResponse = /** status 200 Successful Response */ SessionToken;
export type CreateSessionApiArg = {
  signInInput: SignInInput;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type RequestEmailVerificationApiResponse = unknown;
export type RequestEmailVerificationApiArg = {
  /** Send nothing if the last code lasts 5 more minutes. */
  keepRecentCode?: boolean;
};
export type ConfirmEmailVerificationApiResponse = unknown;
export type ConfirmEmailVerificationApiArg = {
  codeInput: CodeInput;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type ConfirmPasswordResetApiResponse = /** status 200 Successful Response */ SessionToken;
export type ConfirmPasswordResetApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type GetMeApiResponse = /** status 200 Successful Response */ CurrentUser;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = {
  accountDeletion: AccountDeletion;
};
export type UpdateMeApiResponse = /** status 200 Successful Response */ CurrentUser;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type ReplacePasswordApiResponse = unknown;
export type ReplacePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type ReplaceEmailApiResponse = unknown;
export type ReplaceEmailApiArg = {
  emailChange: EmailChange;
};
export type AttachmentResponse = {
  id: string;
  parentType:
    'contract' | 'unit' | 'building' | 'party' | 'cheque' | 'journal_entry' | 'case' | 'request';
  parentId: string;
  batchId: string;
  batchIndex: number;
  fileName: string;
  mime: string;
  size: number;
  hasThumbnail: boolean;
  description: string | null;
  isShared: boolean;
  createdAt: string;
  /** Null for a customer. */
  createdByName: string | null;
  canDelete: boolean;
};
export type PageAttachmentResponse = {
  items: AttachmentResponse[];
  nextCursor: string | null;
};
export type FieldError = {
  field: string;
  code:
    | 'required'
    | 'invalid'
    | 'invalid_email'
    | 'invalid_phone'
    | 'invalid_iban'
    | 'invalid_number'
    | 'invalid_date'
    | 'incorrect'
    | 'expired'
    | 'too_short'
    | 'too_long'
    | 'too_small'
    | 'too_large'
    | 'too_many_decimals'
    | 'not_positive'
    | 'not_after_start'
    | 'after_end'
    | 'before_deposit'
    | 'in_future'
    | 'in_past'
    | 'not_found'
    | 'not_allowed'
    | 'duplicate'
    | 'overlap'
    | 'mismatch'
    | 'immutable'
    | 'period_locked'
    | 'unknown_field';
};
export type ErrorBody = {
  code:
    | 'unauthenticated'
    | 'invalid_credentials'
    | 'permission_denied'
    | 'email_not_verified'
    | 'not_found'
    | 'method_not_allowed'
    | 'invalid_transition'
    | 'entry_posted'
    | 'contract_overlap'
    | 'record_in_use'
    | 'duplicate_record'
    | 'stale_version'
    | 'last_owner'
    | 'idempotency_key_reused'
    | 'payload_too_large'
    | 'unsupported_media_type'
    | 'validation_error'
    | 'unbalanced_entry'
    | 'non_working_day'
    | 'period_locked'
    | 'rate_limited'
    | 'internal_error'
    | 'service_unavailable';
  message: string;
  fields: FieldError[];
  params: {
    [key: string]: string | number | null;
  };
};
export type AttachmentUpdate = {
  isShared: boolean;
};
export type AuditChange = {
  field: string;
  valueType:
    'text' | 'amount' | 'date' | 'datetime' | 'boolean' | 'number' | 'enum' | 'list' | 'reference';
  oldValue: string | null;
  newValue: string | null;
};
export type AuditEventResponse = {
  id: string;
  entity: string;
  entityId: string;
  parentId: string | null;
  parentEntity: string | null;
  parentLabel: string | null;
  /** The record's name, code or number. */
  label: string | null;
  /** What the wording of the record's values depends on: a cheque's direction. */
  variant: string | null;
  action: 'create' | 'update' | 'delete';
  at: string;
  source: 'mobile' | 'web' | 'system';
  userId: string | null;
  userName: string | null;
  changes: AuditChange[];
};
export type PageAuditEventResponse = {
  items: AuditEventResponse[];
  nextCursor: string | null;
};
export type PageStr = {
  items: string[];
  nextCursor: string | null;
};
export type AuditAuthor = {
  id: string;
  displayName: string;
};
export type PageAuditAuthor = {
  items: AuditAuthor[];
  nextCursor: string | null;
};
export type BankAccountResponse = {
  id: string;
  name: string;
  bank: string;
  iban: string | null;
  accountId: string | null;
  accountCode: string | null;
  accountName: string | null;
  accountNameAr: string | null;
  version: number;
};
export type PageBankAccountResponse = {
  items: BankAccountResponse[];
  nextCursor: string | null;
};
export type BankAccountInput = {
  name: string;
  bank: string;
  iban?: string | null;
  accountId?: string | null;
};
export type BankAccountUpdate = {
  version?: number | null;
  name?: string | null;
  bank?: string | null;
  iban?: string | null;
  accountId?: string | null;
};
export type BankResponse = {
  nameEn: string;
  nameAr: string;
};
export type CaseSummary = {
  id: string;
  title: string;
  status: 'open' | 'in_progress' | 'closed';
  courtNumber: string | null;
  claimAmount: string | null;
  assigneeId: string | null;
  assigneeName: string | null;
  partyId: string | null;
  partyName: string | null;
  /** The first hearing from today on. */
  nextHearingAt: string | null;
  createdAt: string;
};
export type PageCaseSummary = {
  items: CaseSummary[];
  nextCursor: string | null;
};
export type CaseResponse = {
  id: string;
  title: string;
  status: 'open' | 'in_progress' | 'closed';
  courtNumber: string | null;
  claimAmount: string | null;
  assigneeId: string | null;
  assigneeName: string | null;
  partyId: string | null;
  partyName: string | null;
  /** The first hearing from today on. */
  nextHearingAt: string | null;
  createdAt: string;
  description: string | null;
  partyKind: ('person' | 'company') | null;
  contractId: string | null;
  contractNumber: number | null;
  chequeId: string | null;
  chequeNumber: string | null;
  /** The court of the latest hearing. */
  lastCourt: string | null;
  version: number;
};
export type CaseInput = {
  title: string;
  assigneeId?: string | null;
  partyId?: string | null;
  contractId?: string | null;
  chequeId?: string | null;
  courtNumber?: string | null;
  claimAmount?: string | null;
  description?: string | null;
};
export type CaseUpdate = {
  version?: number | null;
  title?: string | null;
  assigneeId?: string | null;
  partyId?: string | null;
  contractId?: string | null;
  chequeId?: string | null;
  courtNumber?: string | null;
  claimAmount?: string | null;
  description?: string | null;
};
export type CaseTransitionInput = {
  note?: string | null;
};
export type CaseNoteInput = {
  note: string;
};
export type CaseTimelineItem = {
  id: string;
  kind: 'status_change' | 'note' | 'hearing';
  at: string;
  status: ('open' | 'in_progress' | 'closed') | null;
  note: string | null;
  court: string | null;
  userName: string | null;
};
export type PageCaseTimelineItem = {
  items: CaseTimelineItem[];
  nextCursor: string | null;
};
export type HearingResponse = {
  id: string;
  caseId: string;
  dateTime: string;
  court: string;
  notes: string | null;
  version: number;
};
export type PageHearingResponse = {
  items: HearingResponse[];
  nextCursor: string | null;
};
export type HearingInput = {
  caseId: string;
  dateTime: string;
  court: string;
  notes?: string | null;
};
export type HearingUpdate = {
  version?: number | null;
  dateTime?: string | null;
  court?: string | null;
  notes?: string | null;
};
export type ChequeListItem = {
  id: string;
  direction: 'in' | 'out';
  number: string;
  bank: string;
  amount: string;
  dueDate: string;
  status: 'pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled';
  purpose: 'rent' | 'deposit' | 'guarantee' | 'other';
  contractId: string | null;
  partyId: string | null;
  partyName: string | null;
  /** `overdue`, `today`, `week`, or a month as YYYY-MM. */
  dueGroup: string;
};
export type PageChequeListItem = {
  items: ChequeListItem[];
  nextCursor: string | null;
};
export type LinkedCheque = {
  id: string;
  number: string;
  amount: string;
  dueDate: string;
  status: 'pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled';
};
export type ChequeResponse = {
  id: string;
  direction: 'in' | 'out';
  number: string;
  bank: string;
  amount: string;
  dueDate: string;
  status: 'pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled';
  purpose: 'rent' | 'deposit' | 'guarantee' | 'other';
  contractId: string | null;
  partyId: string | null;
  partyName: string | null;
  contractNumber: number | null;
  unitCode: string | null;
  buildingName: string | null;
  chargeDueDate: string | null;
  accountId: string | null;
  accountCode: string | null;
  accountName: string | null;
  accountNameAr: string | null;
  bankAccountId: string | null;
  bankAccountName: string | null;
  depositBatchId: string | null;
  depositBatchNumber: number | null;
  replacedChequeId: string | null;
  replacedChequeNumber: string | null;
  replacements: LinkedCheque[];
  depositDate: string | null;
  clearingDate: string | null;
  bounceDate: string | null;
  bounceReason: string | null;
  /** Null while a bounced cheque needs action. */
  bounceResolution: ('replaced' | 'case_opened' | 'dismissed' | 'paid') | null;
  cancellationDate: string | null;
  cancellationReason: string | null;
  notes: string | null;
  /** Whether another cheque has its number and bank. */
  hasDuplicate: boolean;
  createdAt: string;
  version: number;
};
export type ChequeInput = {
  direction: 'in' | 'out';
  number: string;
  bank: string;
  amount: string;
  dueDate: string;
  contractId?: string | null;
  /** Default: the contract's first party. */
  partyId?: string | null;
  /** Default: `rent` for an inward cheque of a lease, else `other`. */
  purpose?: ('rent' | 'deposit' | 'guarantee' | 'other') | null;
  /** The due date of the rent charge that the cheque pays. */
  chargeDueDate?: string | null;
  accountId?: string | null;
  bankAccountId?: string | null;
  /** A bounced cheque. */
  replacedChequeId?: string | null;
  notes?: string | null;
};
export type DueGroupTotal = {
  dueGroup: string;
  chequeCount: number;
  amount: string;
};
export type ChequeTotals = {
  chequeCount: number;
  amount: string;
  groups: DueGroupTotal[];
};
export type ChequeSummary = {
  id: string;
  direction: 'in' | 'out';
  number: string;
  bank: string;
  amount: string;
  dueDate: string;
  status: 'pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled';
  purpose: 'rent' | 'deposit' | 'guarantee' | 'other';
  contractId: string | null;
  partyId: string | null;
  partyName: string | null;
};
export type BatchClearingResponse = {
  chequeCount: number;
  amount: string;
};
export type BatchClearingInput = {
  chequeIds: string[];
  date?: string | null;
};
export type ChequeUpdate = {
  version?: number | null;
  number?: string | null;
  bank?: string | null;
  amount?: string | null;
  dueDate?: string | null;
  contractId?: string | null;
  partyId?: string | null;
  purpose?: ('rent' | 'deposit' | 'guarantee' | 'other') | null;
  accountId?: string | null;
  bankAccountId?: string | null;
  notes?: string | null;
};
export type TransitionInput = {
  /** Default: today. */
  date?: string | null;
  reason?: string | null;
  bankAccountId?: string | null;
};
export type DepositBatchResponse = {
  chequeCount: number;
  amount: string;
  id: string;
  number: number;
  depositDate: string;
  bankAccountId: string;
  bankAccountName: string;
};
export type PageDepositBatchResponse = {
  items: DepositBatchResponse[];
  nextCursor: string | null;
};
export type DepositBatchInput = {
  chequeIds: string[];
  date?: string | null;
  bankAccountId: string;
};
export type CompanyResponse = {
  id: string;
  nameAr: string;
  nameEn: string;
  country: 'KW' | 'AE' | 'SA' | 'QA' | 'BH' | 'OM';
  currency: 'KWD' | 'AED' | 'SAR' | 'QAR' | 'BHD' | 'OMR';
  weekendDays: number[];
  timeZone:
    'Asia/Kuwait' | 'Asia/Dubai' | 'Asia/Riyadh' | 'Asia/Qatar' | 'Asia/Bahrain' | 'Asia/Muscat';
  defaultLocale: 'ar' | 'en';
  version: number;
  currencyDecimals: number;
  firstWeekday: number;
  utcOffsetMinutes: number;
};
export type PageCompanyResponse = {
  items: CompanyResponse[];
  nextCursor: string | null;
};
export type CompanyInput = {
  nameAr: string;
  nameEn: string;
  country: 'KW' | 'AE' | 'SA' | 'QA' | 'BH' | 'OM';
  currency: 'KWD' | 'AED' | 'SAR' | 'QAR' | 'BHD' | 'OMR';
  weekendDays: number[];
  timeZone?:
    | ('Asia/Kuwait' | 'Asia/Dubai' | 'Asia/Riyadh' | 'Asia/Qatar' | 'Asia/Bahrain' | 'Asia/Muscat')
    | null;
  defaultLocale?: ('ar' | 'en') | null;
};
export type CompanyUpdate = {
  version?: number | null;
  nameAr?: string | null;
  nameEn?: string | null;
  country?: ('KW' | 'AE' | 'SA' | 'QA' | 'BH' | 'OM') | null;
  currency?: ('KWD' | 'AED' | 'SAR' | 'QAR' | 'BHD' | 'OMR') | null;
  weekendDays?: number[] | null;
  timeZone?:
    | ('Asia/Kuwait' | 'Asia/Dubai' | 'Asia/Riyadh' | 'Asia/Qatar' | 'Asia/Bahrain' | 'Asia/Muscat')
    | null;
  defaultLocale?: ('ar' | 'en') | null;
};
export type CountryResponse = {
  code: 'KW' | 'AE' | 'SA' | 'QA' | 'BH' | 'OM';
  currency: 'KWD' | 'AED' | 'SAR' | 'QAR' | 'BHD' | 'OMR';
  timeZone:
    'Asia/Kuwait' | 'Asia/Dubai' | 'Asia/Riyadh' | 'Asia/Qatar' | 'Asia/Bahrain' | 'Asia/Muscat';
  weekendDays: number[];
  firstWeekday: number;
  commercialVatRate: string;
};
export type PageCountryResponse = {
  items: CountryResponse[];
  nextCursor: string | null;
};
export type StaffResponse = {
  /** The membership's id. */
  id: string;
  displayName: string;
  role: 'owner' | 'admin' | 'member' | 'customer';
  isSupervisor: boolean;
  isTechnician: boolean;
};
export type PageStaffResponse = {
  items: StaffResponse[];
  nextCursor: string | null;
};
export type HolidayResponse = {
  id: string;
  name: string;
  nameAr: string | null;
  date: string;
  endDate: string;
  version: number;
};
export type PageHolidayResponse = {
  items: HolidayResponse[];
  nextCursor: string | null;
};
export type HolidayInput = {
  name: string;
  nameAr?: string | null;
  date: string;
  /** The last day of a range. */
  endDate?: string | null;
};
export type HolidayBatchInput = {
  items: HolidayInput[];
};
export type HolidaySuggestion = {
  name: string;
  nameAr: string;
  date: string;
  endDate: string;
  /** The date depends on the sighting of the moon. */
  isEstimated: boolean;
};
export type PageHolidaySuggestion = {
  items: HolidaySuggestion[];
  nextCursor: string | null;
};
export type HolidayUpdate = {
  version?: number | null;
  name?: string | null;
  nameAr?: string | null;
  date?: string | null;
  endDate?: string | null;
};
export type ContractSummary = {
  id: string;
  /** Shown as C-0042. */
  number: number;
  status: 'draft' | 'active' | 'expired' | 'terminated';
  amount: string;
  currency: 'KWD' | 'AED' | 'SAR' | 'QAR' | 'BHD' | 'OMR';
  startDate: string;
  endDate: string;
  terminationDate: string | null;
  tenantPartyId: string;
  tenantName: string;
  unitId: string | null;
  unitCode: string | null;
  buildingId: string | null;
  buildingName: string | null;
};
export type PageContractSummary = {
  items: ContractSummary[];
  nextCursor: string | null;
};
export type ContractPartyResponse = {
  id: string;
  name: string;
  kind: 'person' | 'company';
  /** Null without permission to view parties. */
  phone: string | null;
};
export type ContractResponse = {
  id: string;
  /** Shown as C-0042. */
  number: number;
  status: 'draft' | 'active' | 'expired' | 'terminated';
  amount: string;
  currency: 'KWD' | 'AED' | 'SAR' | 'QAR' | 'BHD' | 'OMR';
  startDate: string;
  endDate: string;
  terminationDate: string | null;
  tenantPartyId: string;
  tenantName: string;
  unitId: string | null;
  unitCode: string | null;
  buildingId: string | null;
  buildingName: string | null;
  partyIds: string[];
  parties: ContractPartyResponse[];
  unitType: ('flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other') | null;
  floorLabel: string | null;
  paymentIntervalMonths: 1 | 2 | 3 | 4 | 6 | 12;
  vatRate: string;
  depositAmount: string;
  notes: string | null;
  terminationReason: string | null;
  /** The contract that this renews. */
  previousContractId: string | null;
  previousContractNumber: number | null;
  successorContractId: string | null;
  successorContractNumber: number | null;
  version: number;
};
export type InstallmentWithChequeInput = {
  dueDate: string;
  /** Before VAT. */
  amount: string;
  chequeNumber?: string | null;
};
export type LeaseInput = {
  /** Replaces the computed schedule. Its amounts must add up to `amount`. */
  schedule?: InstallmentWithChequeInput[] | null;
  chequeBank?: string | null;
  /** Counts up for each installment that has no `chequeNumber`. */
  firstChequeNumber?: string | null;
  partyIds: string[];
  amount: string;
  startDate: string;
  endDate: string;
  unitId?: string | null;
  status?: 'draft' | 'active';
  paymentIntervalMonths?: 1 | 2 | 3 | 4 | 6 | 12;
  vatRate?: string;
  depositAmount?: string;
  notes?: string | null;
};
export type InstallmentInput = {
  dueDate: string;
  /** Before VAT. */
  amount: string;
};
export type LeaseUpdate = {
  version?: number | null;
  partyIds?: string[] | null;
  amount?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  unitId?: string | null;
  paymentIntervalMonths?: (1 | 2 | 3 | 4 | 6 | 12) | null;
  vatRate?: string | null;
  depositAmount?: string | null;
  notes?: string | null;
  schedule?: InstallmentInput[] | null;
};
export type CustomerLease = {
  id: string;
  /** Shown as C-0042. */
  number: number;
  startDate: string;
  endDate: string;
  unitId: string;
  unitCode: string;
  unitType: 'flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other';
  buildingId: string;
  buildingName: string;
  /** What the tenant owes today. A credit is negative. */
  balance: string;
  overdueAmount: string;
  /** The first unpaid due date from today on. */
  nextPaymentDate: string | null;
  /** What is unpaid on that date. */
  nextPaymentAmount: string | null;
};
export type PageCustomerLease = {
  items: CustomerLease[];
  nextCursor: string | null;
};
export type MonthlyAmount = {
  /** The first day of the month. */
  month: string;
  amount: string;
};
export type ActionItem = {
  /** The id of the cheque, hearing, visit or lease. */
  id: string;
  kind:
    | 'bounced_cheque'
    | 'cheque_to_deposit'
    | 'hearing'
    | 'visit_to_confirm'
    | 'arrears'
    | 'ending_lease'
    | 'unsettled_lease';
  partyName?: string | null;
  buildingName?: string | null;
  unitCode?: string | null;
  chequeNumber?: string | null;
  chequeDirection?: ('in' | 'out') | null;
  caseId?: string | null;
  caseTitle?: string | null;
  court?: string | null;
  /** The cheque's amount, the overdue rent or the lease's balance. */
  amount?: string | null;
  depositHeld?: string | null;
  /** The cheque's or oldest charge's due date, or the lease's end. */
  date?: string | null;
  dateTime?: string | null;
};
export type ActionGroup = {
  kind:
    | 'bounced_cheque'
    | 'cheque_to_deposit'
    | 'hearing'
    | 'visit_to_confirm'
    | 'arrears'
    | 'ending_lease'
    | 'unsettled_lease';
  /** Counting stops at 100. */
  count: number;
  /** The most urgent ones. */
  items: ActionItem[];
};
export type FirstSteps = {
  hasUnits: boolean;
  hasContracts: boolean;
  hasCheques: boolean;
  hasAccounts: boolean;
  hasColleagues: boolean;
};
export type Dashboard = {
  vacantUnitCount: number | null;
  rentedUnitCount: number | null;
  renewingUnitCount: number | null;
  dueChequeCount: number | null;
  /** Included in `dueChequeCount`. */
  dueOutwardChequeCount: number | null;
  openCaseCount: number | null;
  nextHearingAt: string | null;
  overdueAmount: string | null;
  overdueLeaseCount: number | null;
  /** Rent collected in each of the last 6 months, oldest first. */
  monthlyCollections: MonthlyAmount[] | null;
  /** The permitted kinds that have items. */
  actionGroups: ActionGroup[];
  /** Set for a new company's owner or admin. */
  firstSteps: FirstSteps | null;
};
export type PageActionItem = {
  items: ActionItem[];
  nextCursor: string | null;
};
export type NotificationSettingsResponse = {
  isDailyEmailEnabled: boolean;
};
export type NotificationSettingsInput = {
  isDailyEmailEnabled: boolean;
};
export type Health = {
  status: 'ok';
};
export type PreviewRow = {
  rowNumber: number;
  action: 'create' | 'existing' | 'finished';
  title: string;
  details: string[];
  dates: string[];
  amount: string | null;
};
export type RowError = {
  /** Null for an error of the whole file. */
  rowNumber: number | null;
  /** The heading as the file spells it. */
  columnName: string | null;
  code:
    | 'no_header'
    | 'no_rows'
    | 'several_sheets'
    | 'missing_column'
    | 'duplicate_column'
    | 'extra_cells'
    | 'unclosed_quote'
    | 'required'
    | 'invalid'
    | 'too_long'
    | 'formula_error'
    | 'formula_without_value'
    | 'scientific_notation'
    | 'converted_to_date'
    | 'invalid_number'
    | 'ambiguous_point'
    | 'ambiguous_comma'
    | 'not_full_amount'
    | 'too_many_decimals'
    | 'not_positive'
    | 'too_small'
    | 'too_large'
    | 'currency_mismatch'
    | 'invalid_date'
    | 'date_not_day_first'
    | 'two_digit_year'
    | 'date_serial'
    | 'hijri_date'
    | 'invalid_phone'
    | 'unknown_value'
    | 'duplicate_row'
    | 'differs_from_record'
    | 'not_after_start'
    | 'term_too_long'
    | 'invalid_termination_date'
    | 'overlap'
    | 'overlap_in_file'
    | 'exceeds_amount'
    | 'paid_without_lease'
    | 'vacant_with_term'
    | 'ambiguous_party'
    | 'unit_not_found'
    | 'lease_not_found'
    | 'account_not_found'
    | 'both_sides'
    | 'unbalanced'
    | 'too_many_accounts'
    | 'ledger_not_initialized'
    | 'opening_entry_exists'
    | 'opening_date_locked';
  value?: string | null;
  params?: {
    [key: string]: string | number | null;
  };
};
export type CreatedCount = {
  entity: 'building' | 'floor' | 'unit' | 'party' | 'contract' | 'cheque' | 'journal_line';
  count: number;
};
export type ControlDifference = {
  code: string;
  name: string;
  fileBalance: string;
  leaseBalance: string;
  difference: string;
};
export type ImportResult = {
  /** False after a dry run, and with any error. */
  isImported: boolean;
  rowCount: number;
  skippedRowCount: number;
  /** The first 100 valid rows. */
  rows: PreviewRow[];
  errors: RowError[];
  createdCounts: CreatedCount[];
  ignoredColumns: string[];
  controlDifferences: ControlDifference[];
};
export type AcceptedJob = {
  jobId: string;
};
export type JobResponse = {
  id: string;
  kind: string;
  status: 'queued' | 'running' | 'succeeded' | 'failed';
  progressPercent: number;
  result: {
    [key: string]: unknown;
  } | null;
  error: ErrorBody | null;
  fileName: string | null;
  mediaType: string | null;
};
export type LeaseCheque = {
  id: string;
  number: string;
  bank: string;
  amount: string;
  dueDate: string;
  status: 'pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled';
  purpose: 'rent' | 'deposit' | 'guarantee' | 'other';
};
export type ChargeWithCheques = {
  id: string;
  contractId: string;
  kind: 'rent' | 'fee' | 'adjustment';
  dueDate: string;
  amount: string;
  vatAmount: string;
  totalAmount: string;
  unpaidAmount: string;
  state: 'paid' | 'overdue' | 'due' | 'upcoming' | 'credit' | 'voided' | 'draft';
  description: string | null;
  /** Null for a customer. */
  voidReason: string | null;
  /** Empty without permission to view cheques. */
  cheques: LeaseCheque[];
};
export type SettlementItemResponse = {
  id: string;
  kind:
    | 'deposit_applied'
    | 'deposit_moved_out'
    | 'deposit_moved_in'
    | 'refund'
    | 'write_off'
    | 'write_off_reversal';
  date: string;
  amount: string;
  paymentMethod: ('cash' | 'transfer' | 'card' | 'cheque' | 'opening') | null;
};
export type LeaseAccount = {
  paidAmount: string;
  overdueAmount: string;
  /** Includes what is due today. */
  notYetDueAmount: string;
  /** What the tenant owes today. A credit is negative. */
  balance: string;
  depositHeld: string;
  /** The part of the agreed deposit not yet received. */
  depositDue: string;
  hasEnded: boolean;
  isSettled: boolean;
  /** If true, the tenant and the unit are fixed. */
  hasReceipts: boolean;
  charges: ChargeWithCheques[];
  /** Those that pay no rent charge. */
  otherCheques: LeaseCheque[];
  settlementItems: SettlementItemResponse[];
};
export type RenewalPreview = {
  startDate: string;
  endDate: string;
  amount: string;
  paymentIntervalMonths: 1 | 2 | 3 | 4 | 6 | 12;
  vatRate: string;
  depositAmount: string;
  /** Null without permission to view payments. */
  depositHeld: string | null;
  /** Null without permission to view payments. */
  balance: string | null;
};
export type RenewalInput = {
  /** Replaces the computed schedule. Its amounts must add up to `amount`. */
  schedule?: InstallmentWithChequeInput[] | null;
  chequeBank?: string | null;
  /** Counts up for each installment that has no `chequeNumber`. */
  firstChequeNumber?: string | null;
  partyIds?: string[] | null;
  amount?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  status?: 'draft' | 'active';
  paymentIntervalMonths?: (1 | 2 | 3 | 4 | 6 | 12) | null;
  vatRate?: string | null;
  depositAmount?: string | null;
  notes?: string | null;
};
export type TerminationFigures = {
  earnedAmount: string;
  /** The rent charges due through the date. */
  chargedAmount: string;
  adjustmentAmount: string;
  adjustmentVatAmount: string;
  droppedChargeCount: number;
  droppedAmount: string;
  /** After the termination. */
  balance: string;
  depositHeld: string;
};
export type TerminationPreview = {
  terminationDate: string;
  /** Null without a unit, or without permission to view payments. */
  figures: TerminationFigures | null;
  /** Empty without permission to view cheques. */
  pendingCheques: LeaseCheque[];
};
export type TerminationInput = {
  /** Default: today. */
  terminationDate?: string | null;
  reason?: string | null;
  cancelChequeIds?: string[];
};
export type SettlementPreview = {
  balance: string;
  depositHeld: string;
  /** Refund cheques that have not cleared. */
  pendingRefundAmount: string;
  /** balance - depositHeld + pendingRefundAmount. */
  netBalance: string;
  refundAmount: string;
  debtAmount: string;
  earliestDate: string;
};
export type SettlementInput = {
  /** Default: today. */
  date?: string | null;
  /** How a credit is refunded. */
  paymentMethod?: 'cash' | 'transfer' | 'cheque';
  bankAccountId?: string | null;
  chequeNumber?: string | null;
  /** Default: the bank account's bank. */
  chequeBank?: string | null;
  /** Whether a remaining debt is written off. */
  writeOff?: boolean;
  /** The preview's `netBalance`. If it has changed, `stale_version`. */
  expectedNetBalance?: string | null;
};
export type InstallmentResponse = {
  dueDate: string;
  amount: string;
  vatAmount: string;
  totalAmount: string;
  chequeNumber: string | null;
};
export type SchedulePreview = {
  amount: string;
  monthlyRent: string;
  vatAmount: string;
  totalAmount: string;
  installments: InstallmentResponse[];
};
export type ReceiptResponse = {
  id: string;
  /** Shown as RV-0042. */
  number: number;
  contractId: string;
  date: string;
  amount: string;
  paymentMethod: 'cash' | 'transfer' | 'card' | 'cheque' | 'opening';
  purpose: 'rent' | 'deposit';
  reference: string | null;
  tenantName: string;
  voidedAt: string | null;
  version: number;
  contractNumber: number;
  unitCode: string;
  buildingName: string;
  chequeId: string | null;
  bankAccountId: string | null;
  /** Null for a customer. */
  notes: string | null;
  /** Null for a customer. */
  voidReason: string | null;
};
export type ReceiptInput = {
  contractId: string;
  date: string;
  amount: string;
  paymentMethod: 'cash' | 'transfer' | 'card';
  purpose?: 'rent' | 'deposit';
  /** For a transfer or a card. */
  bankAccountId?: string | null;
  reference?: string | null;
  notes?: string | null;
};
export type ReceiptSummary = {
  id: string;
  /** Shown as RV-0042. */
  number: number;
  contractId: string;
  date: string;
  amount: string;
  paymentMethod: 'cash' | 'transfer' | 'card' | 'cheque' | 'opening';
  purpose: 'rent' | 'deposit';
  reference: string | null;
  tenantName: string;
  voidedAt: string | null;
};
export type PageReceiptSummary = {
  items: ReceiptSummary[];
  nextCursor: string | null;
};
export type VoidInput = {
  reason?: string | null;
};
export type LedgerSettingsResponse = {
  ledgerStartDate: string | null;
  lockDate: string | null;
  fiscalYearStartMonth: number;
  version: number;
};
export type LedgerInitializationInput = {
  ledgerStartDate: string;
};
export type LedgerSettingsUpdate = {
  version?: number | null;
  lockDate?: string | null;
  fiscalYearStartMonth?: number | null;
};
export type AccountResponse = {
  id: string;
  code: string;
  name: string;
  nameAr: string | null;
  type: 'asset' | 'liability' | 'equity' | 'income' | 'expense';
  isArchived: boolean;
  isSystem: boolean;
  isControl: boolean;
  /** Today's balance, as in the trial balance. Debit is +. */
  balance: string;
  version: number;
};
export type PageAccountResponse = {
  items: AccountResponse[];
  nextCursor: string | null;
};
export type AccountInput = {
  code: string;
  name: string;
  nameAr?: string | null;
  type: 'asset' | 'liability' | 'equity' | 'income' | 'expense';
};
export type AccountUpdate = {
  version?: number | null;
  code?: string | null;
  name?: string | null;
  nameAr?: string | null;
  type?: ('asset' | 'liability' | 'equity' | 'income' | 'expense') | null;
  isArchived?: boolean | null;
};
export type LedgerRow = {
  id: string;
  entryId: string;
  entryNumber: number;
  lineIndex: number;
  date: string;
  memo: string;
  debit: string;
  credit: string;
  balance: string;
};
export type AccountLedger = {
  items: LedgerRow[];
  nextCursor: string | null;
  accountId: string;
  code: string;
  name: string;
  type: 'asset' | 'liability' | 'equity' | 'income' | 'expense';
  openingBalance: string;
  debit: string;
  credit: string;
  closingBalance: string;
  lineCount: number;
};
export type JournalEntrySummary = {
  id: string;
  number: number | null;
  date: string;
  memo: string;
  amount: string;
  posted: boolean;
  /** The entry that this one reverses. */
  reversedEntryId: string | null;
  /** The entry that reverses this one. */
  reversalEntryId: string | null;
  sourceType: string | null;
  sourceId: string | null;
  version: number;
};
export type PageJournalEntrySummary = {
  items: JournalEntrySummary[];
  nextCursor: string | null;
};
export type JournalLineResponse = {
  accountId: string;
  accountCode: string;
  accountName: string;
  debit: string;
  credit: string;
  buildingId: string | null;
  buildingName: string | null;
  partyId: string | null;
  partyName: string | null;
};
export type JournalEntryResponse = {
  id: string;
  number: number | null;
  date: string;
  memo: string;
  amount: string;
  posted: boolean;
  /** The entry that this one reverses. */
  reversedEntryId: string | null;
  /** The entry that reverses this one. */
  reversalEntryId: string | null;
  sourceType: string | null;
  sourceId: string | null;
  version: number;
  lines: JournalLineResponse[];
};
export type JournalLineInput = {
  accountId: string;
  debit?: string;
  credit?: string;
  buildingId?: string | null;
};
export type JournalEntryInput = {
  date: string;
  memo?: string;
  lines: JournalLineInput[];
  posted?: boolean;
};
export type JournalEntryUpdate = {
  version?: number | null;
  date?: string | null;
  memo?: string | null;
  lines?: JournalLineInput[] | null;
};
export type JournalPostingInput = {
  version?: number | null;
};
export type JournalReversalInput = {
  date?: string | null;
};
export type RequestSummary = {
  buildingId: string;
  buildingName: string;
  unitId: string | null;
  unitCode: string | null;
  id: string;
  /** Shown as R-0042. */
  number: number;
  targetType: 'unit' | 'building';
  targetId: string;
  type: 'maintenance' | 'material' | 'other';
  description: string;
  status: 'open' | 'in_progress' | 'done';
  createdAt: string;
};
export type PageRequestSummary = {
  items: RequestSummary[];
  nextCursor: string | null;
};
export type RequestDetail = {
  buildingId: string;
  buildingName: string;
  unitId: string | null;
  unitCode: string | null;
  id: string;
  /** Shown as R-0042. */
  number: number;
  targetType: 'unit' | 'building';
  targetId: string;
  type: 'maintenance' | 'material' | 'other';
  description: string;
  status: 'open' | 'in_progress' | 'done';
  createdAt: string;
  /** Null for a customer. */
  assigneeId: string | null;
  /** Null for a customer. */
  assigneeName: string | null;
  /** The tenant who sees the request. */
  partyId: string | null;
  partyName: string | null;
  createdByName: string;
  startedAt: string | null;
  completedAt: string | null;
  version: number;
};
export type RequestInput = {
  targetType: 'unit' | 'building';
  targetId: string;
  type: 'maintenance' | 'material' | 'other';
  description: string;
  assigneeId?: string | null;
  /** Staff only: show the record to the unit's current tenant. */
  shareWithTenant?: boolean;
};
export type RequestUpdate = {
  version?: number | null;
  type?: ('maintenance' | 'material' | 'other') | null;
  description?: string | null;
  assigneeId?: string | null;
};
export type RequestCommentResponse = {
  id: string;
  requestId: string;
  text: string;
  isShared: boolean;
  createdBy: string;
  createdByName: string;
  createdAt: string;
};
export type PageRequestCommentResponse = {
  items: RequestCommentResponse[];
  nextCursor: string | null;
};
export type RequestCommentInput = {
  text: string;
  /** Always true for a customer's comment. */
  isShared?: boolean;
};
export type TargetResponse = {
  targetType: 'unit' | 'building';
  id: string;
  buildingName: string;
  unitCode: string | null;
  unitType: ('flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other') | null;
};
export type PageTargetResponse = {
  items: TargetResponse[];
  nextCursor: string | null;
};
export type VisitSummary = {
  buildingId: string;
  buildingName: string;
  unitId: string | null;
  unitCode: string | null;
  id: string;
  start: string;
  status: 'requested' | 'confirmed' | 'rescheduled' | 'cancelled' | 'done';
  technicianName: string | null;
  requestId: string | null;
  /** Null without access to the request. */
  requestDescription: string | null;
};
export type PageVisitSummary = {
  items: VisitSummary[];
  nextCursor: string | null;
};
export type VisitDetail = {
  buildingId: string;
  buildingName: string;
  unitId: string | null;
  unitCode: string | null;
  id: string;
  start: string;
  status: 'requested' | 'confirmed' | 'rescheduled' | 'cancelled' | 'done';
  technicianName: string | null;
  requestId: string | null;
  /** Null without access to the request. */
  requestDescription: string | null;
  /** Null for a customer. */
  technicianId: string | null;
  requestNumber: number | null;
  /** Null without access to the request. */
  requestType: ('maintenance' | 'material' | 'other') | null;
  buildingAddress: string | null;
  floorLabel: string | null;
  /** The tenant who sees the visit. */
  partyId: string | null;
  partyName: string | null;
  /** The staff's notes. Null for a customer. */
  notes: string | null;
  customerNotes: string | null;
  cancellationReason: string | null;
  previousStart: string | null;
  createdAt: string;
  confirmedAt: string | null;
  rescheduledAt: string | null;
  closedAt: string | null;
  version: number;
};
export type VisitInput = {
  start: string;
  unitId?: string | null;
  buildingId?: string | null;
  requestId?: string | null;
  technicianId?: string | null;
  notes?: string | null;
  /** Accept a weekend or a holiday. It has no effect for a customer. */
  allowNonWorkingDay?: boolean;
  /** Staff only: show the record to the unit's current tenant. */
  shareWithTenant?: boolean;
};
export type VisitCalendarDay = {
  date: string;
  hasRequestedVisit: boolean;
};
export type VisitCalendar = {
  /** The days with a visit that is not cancelled. */
  days: VisitCalendarDay[];
};
export type VisitConflict = {
  buildingId: string;
  buildingName: string;
  unitId: string | null;
  unitCode: string | null;
  id: string;
  start: string;
  technicianId: string;
};
export type VisitConflicts = {
  items: VisitConflict[];
};
export type VisitUpdate = {
  version?: number | null;
  notes?: string | null;
};
export type VisitConfirmationInput = {
  /** Absent keeps the technician, and null removes them. */
  technicianId?: string | null;
};
export type VisitRescheduleInput = {
  /** Absent keeps the technician, and null removes them. */
  technicianId?: string | null;
  start: string;
  /** Accept a weekend or a holiday. It has no effect for a customer. */
  allowNonWorkingDay?: boolean;
};
export type VisitCancellationInput = {
  /** The customer sees it. */
  reason?: string | null;
};
export type BuildingResponse = {
  unitCount: number;
  vacantUnitCount: number;
  rentedUnitCount: number;
  renewingUnitCount: number;
  id: string;
  name: string;
  address: string | null;
  version: number;
};
export type PageBuildingResponse = {
  items: BuildingResponse[];
  nextCursor: string | null;
};
export type FloorBatchInput = {
  floorCount: number;
  unitsPerFloor: number;
  firstLevel?: number;
  unitType?: 'flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other';
};
export type BuildingInput = {
  name: string;
  address?: string | null;
  floorBatch?: FloorBatchInput | null;
};
export type BuildingUpdate = {
  version?: number | null;
  name?: string | null;
  address?: string | null;
};
export type UnitResponse = {
  id: string;
  code: string;
  type: 'flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other';
  status: 'vacant' | 'rented' | 'renewing';
  floorId: string;
  floorLabel: string;
  buildingId: string;
  buildingName: string;
  contractId: string | null;
  contractEndDate: string | null;
  tenantPartyId: string | null;
  tenantName: string | null;
  /** Set only while the unit is vacant. */
  nextLeaseStartDate: string | null;
  version: number;
};
export type PageUnitResponse = {
  items: UnitResponse[];
  nextCursor: string | null;
};
export type UnitInput = {
  floorId: string;
  code: string;
  type: 'flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other';
};
export type GridUnit = {
  id: string;
  code: string;
  status: 'vacant' | 'rented' | 'renewing';
};
export type GridFloor = {
  id: string;
  buildingId: string;
  label: string;
  level: number;
  unitCount: number;
  version: number;
  units: GridUnit[];
};
export type PageGridFloor = {
  items: GridFloor[];
  nextCursor: string | null;
};
export type UnitCounts = {
  unitCount: number;
  vacantUnitCount: number;
  rentedUnitCount: number;
  renewingUnitCount: number;
};
export type UnitUpdate = {
  version?: number | null;
  floorId?: string | null;
  code?: string | null;
  type?: ('flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other') | null;
};
export type PartyResponse = {
  id: string;
  name: string;
  kind: 'person' | 'company';
  phone: string | null;
  email: string | null;
  idNumber: string | null;
  version: number;
};
export type PagePartyResponse = {
  items: PartyResponse[];
  nextCursor: string | null;
};
export type PartyInput = {
  name: string;
  kind: 'person' | 'company';
  phone?: string | null;
  email?: string | null;
  idNumber?: string | null;
};
export type PartyUpdate = {
  version?: number | null;
  name?: string | null;
  kind?: ('person' | 'company') | null;
  phone?: string | null;
  email?: string | null;
  idNumber?: string | null;
};
export type FloorResponse = {
  id: string;
  buildingId: string;
  label: string;
  level: number;
  unitCount: number;
  version: number;
};
export type PageFloorResponse = {
  items: FloorResponse[];
  nextCursor: string | null;
};
export type FloorInput = {
  buildingId: string;
  label: string;
  level?: number | null;
};
export type FloorUpdate = {
  version?: number | null;
  label?: string | null;
  level?: number | null;
};
export type ChargeResponse = {
  id: string;
  contractId: string;
  kind: 'rent' | 'fee' | 'adjustment';
  dueDate: string;
  amount: string;
  vatAmount: string;
  totalAmount: string;
  unpaidAmount: string;
  state: 'paid' | 'overdue' | 'due' | 'upcoming' | 'credit' | 'voided' | 'draft';
  description: string | null;
  /** Null for a customer. */
  voidReason: string | null;
};
export type PageChargeResponse = {
  items: ChargeResponse[];
  nextCursor: string | null;
};
export type FeeInput = {
  contractId: string;
  kind?: 'fee';
  amount: string;
  /** Today or earlier. Default: today. */
  dueDate?: string | null;
  description?: string | null;
};
export type ReceiptUpdate = {
  version?: number | null;
  reference?: string | null;
  notes?: string | null;
};
export type TenantStatementRow = {
  id: string;
  date: string;
  kind:
    | 'rent'
    | 'fee'
    | 'adjustment'
    | 'rent_receipt'
    | 'deposit_receipt'
    | 'deposit_applied'
    | 'deposit_moved_out'
    | 'deposit_moved_in'
    | 'refund'
    | 'write_off'
    | 'write_off_reversal';
  contractId: string;
  contractNumber: number;
  receiptNumber: number | null;
  paymentMethod: ('cash' | 'transfer' | 'card' | 'cheque' | 'opening') | null;
  description: string | null;
  balanceChange: string;
  depositChange: string;
  balance: string;
};
export type TenantStatement = {
  tenantName: string;
  contractNumber: number | null;
  buildingName: string | null;
  unitCode: string | null;
  dateFrom: string | null;
  dateTo: string;
  openingBalance: string;
  debit: string;
  credit: string;
  closingBalance: string;
  depositHeld: string;
  rows: TenantStatementRow[];
};
export type AgeingRow = {
  overdueUpTo30: string;
  overdueUpTo60: string;
  overdueUpTo90: string;
  overdueOver90: string;
  amount: string;
  /** The lease's id. */
  id: string;
  contractNumber: number;
  tenantName: string;
  buildingName: string;
  unitCode: string;
  oldestDueDate: string;
};
export type PageAgeingRow = {
  items: AgeingRow[];
  nextCursor: string | null;
};
export type AgeingTotals = {
  overdueUpTo30: string;
  overdueUpTo60: string;
  overdueUpTo90: string;
  overdueOver90: string;
  amount: string;
  date: string;
  leaseCount: number;
};
export type RentRollRow = {
  id: string;
  unitCode: string;
  unitType: 'flat' | 'villa' | 'office' | 'shop' | 'warehouse' | 'other';
  buildingId: string;
  buildingName: string;
  contractId: string | null;
  contractNumber: number | null;
  tenantName: string | null;
  startDate: string | null;
  endDate: string | null;
  monthlyRent: string | null;
  depositHeld: string | null;
  balance: string | null;
};
export type PageRentRollRow = {
  items: RentRollRow[];
  nextCursor: string | null;
};
export type RentRollTotals = {
  date: string;
  unitCount: number;
  leasedUnitCount: number;
  monthlyRent: string;
};
export type TrialBalanceRow = {
  /** Null for the result of earlier years. */
  accountId: string | null;
  code: string;
  name: string;
  type: 'asset' | 'liability' | 'equity' | 'income' | 'expense';
  openingBalance: string;
  debit: string;
  credit: string;
  closingBalance: string;
};
export type TrialBalanceTotals = {
  openingDebit: string;
  openingCredit: string;
  debit: string;
  credit: string;
  closingDebit: string;
  closingCredit: string;
};
export type TrialBalance = {
  dateFrom: string;
  dateTo: string;
  rows: TrialBalanceRow[];
  totals: TrialBalanceTotals;
};
export type AccountStatement = {
  items: LedgerRow[];
  nextCursor: string | null;
  accountId: string;
  code: string;
  name: string;
  type: 'asset' | 'liability' | 'equity' | 'income' | 'expense';
  openingBalance: string;
  debit: string;
  credit: string;
  closingBalance: string;
  lineCount: number;
  dateFrom: string;
  dateTo: string;
};
export type StatementRow = {
  /** Null for a computed result. */
  accountId: string | null;
  code: string;
  name: string;
  amount: string;
};
export type StatementSection = {
  rows: StatementRow[];
  total: string;
};
export type IncomeStatement = {
  dateFrom: string;
  dateTo: string;
  income: StatementSection;
  expenses: StatementSection;
  netIncome: string;
};
export type BalanceSheet = {
  dateTo: string;
  fiscalYearStart: string;
  assets: StatementSection;
  liabilities: StatementSection;
  equity: StatementSection;
  totalLiabilitiesAndEquity: string;
};
export type ChequeMatch = {
  id: string;
  number: string;
  direction: 'in' | 'out';
  status: 'pending' | 'deposited' | 'cleared' | 'bounced' | 'cancelled';
  bank: string;
  amount: string;
  dueDate: string;
  partyName: string | null;
};
export type CaseMatch = {
  id: string;
  title: string;
  status: 'open' | 'in_progress' | 'closed';
  courtNumber: string | null;
  partyName: string | null;
};
export type SearchResults = {
  parties: PartyResponse[];
  units: UnitResponse[];
  contracts: ContractSummary[];
  cheques: ChequeMatch[];
  cases: CaseMatch[];
  /** The groups with further matches. */
  truncatedGroups: ('parties' | 'units' | 'contracts' | 'cheques' | 'cases')[];
};
export type MembershipResponse = {
  id: string;
  companyId: string;
  userId: string | null;
  displayName: string | null;
  /** The account's address, or else the invited one. */
  email: string | null;
  inviteEmail: string | null;
  isEmailVerified: boolean;
  role: 'owner' | 'admin' | 'member' | 'customer';
  status: 'invited' | 'active' | 'removed';
  isSupervisor: boolean;
  isTechnician: boolean;
  partyId: string | null;
  partyName: string | null;
  createdAt: string;
  version: number;
};
export type InvitationInput = {
  email: string;
  role: 'owner' | 'admin' | 'member' | 'customer';
  /** Fills the matrix of role=member. The default is basic. */
  permissionPreset?:
    ('basic' | 'leasing' | 'accountant' | 'legal' | 'maintenance' | 'technician') | null;
  /** Required for role=customer. */
  partyId?: string | null;
  isSupervisor?: boolean;
  isTechnician?: boolean;
};
export type PageMembershipResponse = {
  items: MembershipResponse[];
  nextCursor: string | null;
};
export type MembershipUpdate = {
  version?: number | null;
  role?: ('owner' | 'admin' | 'member' | 'customer') | null;
  partyId?: string | null;
  isSupervisor?: boolean | null;
  isTechnician?: boolean | null;
};
export type ScreenPermission = {
  screen:
    | 'contracts'
    | 'properties'
    | 'parties'
    | 'payments'
    | 'cheques'
    | 'accounting'
    | 'cases'
    | 'requests'
    | 'visits'
    | 'audit';
  canView: boolean;
  canCreate: boolean;
  canEdit: boolean;
  canDelete: boolean;
};
export type PermissionMatrix = {
  items: ScreenPermission[];
  /** The membership's version, which a change increments. */
  version: number;
};
export type ScreenPermissionInput = {
  screen:
    | 'contracts'
    | 'properties'
    | 'parties'
    | 'payments'
    | 'cheques'
    | 'accounting'
    | 'cases'
    | 'requests'
    | 'visits'
    | 'audit';
  canView?: boolean;
  canCreate?: boolean;
  canEdit?: boolean;
  canDelete?: boolean;
};
export type PermissionMatrixInput = {
  /** A screen that is absent loses its permissions. */
  items: ScreenPermissionInput[];
  version?: number | null;
};
export type PermissionPresetResponse = {
  name: 'basic' | 'leasing' | 'accountant' | 'legal' | 'maintenance' | 'technician';
  permissions: ScreenPermission[];
};
export type PagePermissionPresetResponse = {
  items: PermissionPresetResponse[];
  nextCursor: string | null;
};
export type SessionToken = {
  token: string;
};
export type SignUpInput = {
  email: string;
  password: string;
  displayName?: string | null;
  locale?: 'ar' | 'en';
};
export type SignInInput = {
  email: string;
  password: string;
};
export type CodeInput = {
  code: string;
};
export type PasswordResetInput = {
  email: string;
};
export type PasswordResetConfirmation = {
  email: string;
  code: string;
  password: string;
};
export type OwnMembership = {
  id: string;
  companyId: string;
  role: 'owner' | 'admin' | 'member' | 'customer';
  status: 'invited' | 'active' | 'removed';
  isSupervisor: boolean;
  isTechnician: boolean;
  partyId: string | null;
  requiresEmailVerification: boolean;
  permissions: ScreenPermission[];
  company: CompanyResponse;
};
export type CurrentUser = {
  id: string;
  email: string;
  displayName: string;
  locale: 'ar' | 'en';
  isEmailVerified: boolean;
  memberships: OwnMembership[];
};
export type AccountDeletion = {
  password: string;
};
export type UserUpdate = {
  displayName?: string | null;
  locale?: ('ar' | 'en') | null;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type EmailChange = {
  email: string;
  password: string;
};
export const {
  useListAttachmentsQuery,
  useLazyListAttachmentsQuery,
  useCreateAttachmentMutation,
  useGetAttachmentQuery,
  useLazyGetAttachmentQuery,
  useUpdateAttachmentMutation,
  useDeleteAttachmentMutation,
  useGetAttachmentContentQuery,
  useLazyGetAttachmentContentQuery,
  useGetAttachmentThumbnailQuery,
  useLazyGetAttachmentThumbnailQuery,
  useListAuditEventsQuery,
  useLazyListAuditEventsQuery,
  useListAuditEntitiesQuery,
  useLazyListAuditEntitiesQuery,
  useListAuditAuthorsQuery,
  useLazyListAuditAuthorsQuery,
  useListContractActivityQuery,
  useLazyListContractActivityQuery,
  useListBankAccountsQuery,
  useLazyListBankAccountsQuery,
  useCreateBankAccountMutation,
  useGetBankAccountQuery,
  useLazyGetBankAccountQuery,
  useUpdateBankAccountMutation,
  useDeleteBankAccountMutation,
  useListBanksQuery,
  useLazyListBanksQuery,
  useListCasesQuery,
  useLazyListCasesQuery,
  useCreateCaseMutation,
  useGetCaseQuery,
  useLazyGetCaseQuery,
  useUpdateCaseMutation,
  useDeleteCaseMutation,
  useStartCaseMutation,
  useCloseCaseMutation,
  useReopenCaseMutation,
  useAddCaseNoteMutation,
  useListCaseTimelineQuery,
  useLazyListCaseTimelineQuery,
  useListHearingsQuery,
  useLazyListHearingsQuery,
  useCreateHearingMutation,
  useGetHearingQuery,
  useLazyGetHearingQuery,
  useUpdateHearingMutation,
  useDeleteHearingMutation,
  useListChequesQuery,
  useLazyListChequesQuery,
  useCreateChequeMutation,
  useGetChequeTotalsQuery,
  useLazyGetChequeTotalsQuery,
  useListChequeBanksQuery,
  useLazyListChequeBanksQuery,
  useListDuplicateChequesQuery,
  useLazyListDuplicateChequesQuery,
  useClearChequesMutation,
  useGetChequeQuery,
  useLazyGetChequeQuery,
  useUpdateChequeMutation,
  useDeleteChequeMutation,
  useDepositChequeMutation,
  useClearChequeMutation,
  useBounceChequeMutation,
  useCancelChequeMutation,
  useDismissBounceMutation,
  useListDepositBatchesQuery,
  useLazyListDepositBatchesQuery,
  useCreateDepositBatchMutation,
  useGetDepositBatchQuery,
  useLazyGetDepositBatchQuery,
  useGetDepositSlipQuery,
  useLazyGetDepositSlipQuery,
  useListCompaniesQuery,
  useLazyListCompaniesQuery,
  useCreateCompanyMutation,
  useGetCompanyQuery,
  useLazyGetCompanyQuery,
  useUpdateCompanyMutation,
  useListCountriesQuery,
  useLazyListCountriesQuery,
  useListStaffQuery,
  useLazyListStaffQuery,
  useListHolidaysQuery,
  useLazyListHolidaysQuery,
  useCreateHolidayMutation,
  useCreateHolidaysMutation,
  useListHolidaySuggestionsQuery,
  useLazyListHolidaySuggestionsQuery,
  useGetHolidayQuery,
  useLazyGetHolidayQuery,
  useUpdateHolidayMutation,
  useDeleteHolidayMutation,
  useListContractsQuery,
  useLazyListContractsQuery,
  useCreateContractMutation,
  useGetContractQuery,
  useLazyGetContractQuery,
  useUpdateContractMutation,
  useDeleteContractMutation,
  useListCustomerLeasesQuery,
  useLazyListCustomerLeasesQuery,
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useListActionItemsQuery,
  useLazyListActionItemsQuery,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useReplaceNotificationSettingsMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useCreateImportMutation,
  useGetImportTemplateQuery,
  useLazyGetImportTemplateQuery,
  useExportUnitsQuery,
  useLazyExportUnitsQuery,
  useExportContractsQuery,
  useLazyExportContractsQuery,
  useExportChequesQuery,
  useLazyExportChequesQuery,
  useGetJobQuery,
  useLazyGetJobQuery,
  useGetJobContentQuery,
  useLazyGetJobContentQuery,
  useActivateContractMutation,
  useGetLeaseAccountQuery,
  useLazyGetLeaseAccountQuery,
  usePreviewRenewalQuery,
  useLazyPreviewRenewalQuery,
  useRenewContractMutation,
  usePreviewTerminationQuery,
  useLazyPreviewTerminationQuery,
  useTerminateContractMutation,
  usePreviewSettlementQuery,
  useLazyPreviewSettlementQuery,
  useSettleContractMutation,
  usePreviewScheduleQuery,
  useLazyPreviewScheduleQuery,
  useCreateReceiptMutation,
  useListReceiptsQuery,
  useLazyListReceiptsQuery,
  useVoidReceiptMutation,
  useInitializeLedgerMutation,
  useGetLedgerSettingsQuery,
  useLazyGetLedgerSettingsQuery,
  useUpdateLedgerSettingsMutation,
  useListAccountsQuery,
  useLazyListAccountsQuery,
  useCreateAccountMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useGetAccountLedgerQuery,
  useLazyGetAccountLedgerQuery,
  useListJournalEntriesQuery,
  useLazyListJournalEntriesQuery,
  useCreateJournalEntryMutation,
  useGetJournalEntryQuery,
  useLazyGetJournalEntryQuery,
  useUpdateJournalEntryMutation,
  useDeleteJournalEntryMutation,
  usePostJournalEntryMutation,
  useReverseJournalEntryMutation,
  useListRequestsQuery,
  useLazyListRequestsQuery,
  useCreateRequestMutation,
  useGetRequestQuery,
  useLazyGetRequestQuery,
  useUpdateRequestMutation,
  useDeleteRequestMutation,
  useStartRequestMutation,
  useCompleteRequestMutation,
  useReopenRequestMutation,
  useListRequestCommentsQuery,
  useLazyListRequestCommentsQuery,
  useCreateRequestCommentMutation,
  useListTargetsQuery,
  useLazyListTargetsQuery,
  useListVisitsQuery,
  useLazyListVisitsQuery,
  useCreateVisitMutation,
  useGetVisitCalendarQuery,
  useLazyGetVisitCalendarQuery,
  useListVisitConflictsQuery,
  useLazyListVisitConflictsQuery,
  useGetVisitQuery,
  useLazyGetVisitQuery,
  useUpdateVisitMutation,
  useConfirmVisitMutation,
  useRescheduleVisitMutation,
  useCancelVisitMutation,
  useCompleteVisitMutation,
  useListBuildingsQuery,
  useLazyListBuildingsQuery,
  useCreateBuildingMutation,
  useGetBuildingQuery,
  useLazyGetBuildingQuery,
  useUpdateBuildingMutation,
  useDeleteBuildingMutation,
  useCreateFloorBatchMutation,
  useListUnitsQuery,
  useLazyListUnitsQuery,
  useCreateUnitMutation,
  useListGridFloorsQuery,
  useLazyListGridFloorsQuery,
  useGetUnitCountsQuery,
  useLazyGetUnitCountsQuery,
  useGetUnitQuery,
  useLazyGetUnitQuery,
  useUpdateUnitMutation,
  useDeleteUnitMutation,
  useListPartiesQuery,
  useLazyListPartiesQuery,
  useCreatePartyMutation,
  useGetPartyQuery,
  useLazyGetPartyQuery,
  useUpdatePartyMutation,
  useDeletePartyMutation,
  useListFloorsQuery,
  useLazyListFloorsQuery,
  useCreateFloorMutation,
  useGetFloorQuery,
  useLazyGetFloorQuery,
  useUpdateFloorMutation,
  useDeleteFloorMutation,
  useListChargesQuery,
  useLazyListChargesQuery,
  useCreateFeeMutation,
  useVoidFeeMutation,
  useGetReceiptQuery,
  useLazyGetReceiptQuery,
  useUpdateReceiptMutation,
  useGetReceiptVoucherQuery,
  useLazyGetReceiptVoucherQuery,
  useGetTenantStatementQuery,
  useLazyGetTenantStatementQuery,
  useGetAgeingQuery,
  useLazyGetAgeingQuery,
  useGetAgeingTotalsQuery,
  useLazyGetAgeingTotalsQuery,
  useGetRentRollQuery,
  useLazyGetRentRollQuery,
  useGetRentRollTotalsQuery,
  useLazyGetRentRollTotalsQuery,
  useGetChequesOnHandQuery,
  useLazyGetChequesOnHandQuery,
  useGetTrialBalanceQuery,
  useLazyGetTrialBalanceQuery,
  useGetAccountStatementQuery,
  useLazyGetAccountStatementQuery,
  useGetIncomeStatementQuery,
  useLazyGetIncomeStatementQuery,
  useGetBalanceSheetQuery,
  useLazyGetBalanceSheetQuery,
  useSearchRecordsQuery,
  useLazySearchRecordsQuery,
  useCreateInvitationMutation,
  useListMembershipsQuery,
  useLazyListMembershipsQuery,
  useGetMembershipQuery,
  useLazyGetMembershipQuery,
  useUpdateMembershipMutation,
  useDeleteMembershipMutation,
  useSendInvitationAgainMutation,
  useGetPermissionMatrixQuery,
  useLazyGetPermissionMatrixQuery,
  useReplacePermissionMatrixMutation,
  useListPermissionPresetsQuery,
  useLazyListPermissionPresetsQuery,
  useCreateUserMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useRequestEmailVerificationMutation,
  useConfirmEmailVerificationMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useReplacePasswordMutation,
  useReplaceEmailMutation,
} = injectedRtkApi;
