/** Every route in every shared state. `STATES` selects some of them. */
import { getSession } from '../support/preview';
import { getListUrl, listRoutes, ROUTE_OPTIONS } from '../support/routes';
import { defineScreenshots, type Scenario } from '../support/screenshots';

const STATES: Record<string, Omit<Scenario, 'path'>> = {
  content: {},
  loading: { state: 'loading' },
  // A record's route shows "Not found" here, since the record is another company's.
  empty: { account: 'newOwner' },
  error: { state: 'error' },
  offline: { state: 'offline' },
  // The technician's permissions close the forms, which send no request that could be refused.
  'no-access': { account: 'technician', state: 'noAccess' },
};

async function resolvePath(route: string): Promise<string> {
  const { query, idField = 'id' } = ROUTE_OPTIONS[route] ?? {};
  const path = query ? `${route}?${query}` : route;
  const listUrl = getListUrl(route);
  if (!listUrl) return path;

  const { client } = await getSession('owner');
  const [record] = (await client.get(listUrl)).data.items;
  return path.replace(/\[(\w+)\]/g, (_match, field) => record[field === 'id' ? idField : field]);
}

function createScenario(route: string, stateName: string): [string, Scenario] {
  const routeName =
    route
      .slice(1)
      .replaceAll('/', '-')
      .replace(/[[\]+]/g, '') || 'home';
  // A route's own account wins, because no other account can open that route.
  return [
    `${routeName}.${stateName}`,
    { ...STATES[stateName], ...ROUTE_OPTIONS[route], path: () => resolvePath(route) },
  ];
}

function getAccountName(route: string): string {
  return String(ROUTE_OPTIONS[route]?.account);
}

// Consecutive scenarios of one state and account share a page.
const routes = listRoutes().sort((a, b) => getAccountName(a).localeCompare(getAccountName(b)));
const stateNames = process.env.STATES?.split(',') ?? Object.keys(STATES);
const scenarios = stateNames.flatMap((stateName) =>
  routes.map((route) => createScenario(route, stateName)),
);

defineScreenshots('routes', Object.fromEntries(scenarios));
