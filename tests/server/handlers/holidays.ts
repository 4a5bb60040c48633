import type { HolidayResponse } from '@/store/api';

import { createCollection, createResourceHandlers } from '../collection';

export const holidays = createCollection<HolidayResponse>(() => ({
  name: 'National Day',
  nameAr: null,
  date: '2027-02-25',
  endDate: '2027-02-25',
  version: 1,
}));

export const handlers = createResourceHandlers('/holidays', holidays, (body) => ({ ...body, endDate: body.endDate ?? body.date }));
