import { http, HttpResponse } from 'msw';

import { API_URL } from '../http';
import { cases } from './cases';
import { cheques } from './cheques';
import { contracts } from './contracts';
import { parties } from './parties';
import { units } from './properties';

const COLLECTIONS = { parties, units, contracts, cheques, cases };

export const handlers = [
  http.get(`${API_URL}/search`, ({ request }) => {
    const { search, group } = Object.fromEntries(new URL(request.url).searchParams);
    const rowCount = group ? 50 : 5;
    const results = { truncatedGroups: [] };
    for (const [name, collection] of Object.entries(COLLECTIONS)) {
      const matches = collection
        .list()
        .filter((item) => (group ?? name) === name && JSON.stringify(item).includes(search));
      results[name] = matches.slice(0, rowCount);
      if (matches.length > rowCount) results.truncatedGroups.push(name);
    }
    return HttpResponse.json(results);
  }),
];
