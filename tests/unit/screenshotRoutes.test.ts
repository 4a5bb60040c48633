import { getListUrl, listRoutes, ROUTE_OPTIONS } from '@/e2e/support/routes';
import openApi from '@/server/openapi.json';

it('has a list of records for every route that needs a record', () => {
  const unresolvedRoutes = listRoutes().filter((route) => {
    const listUrl = getListUrl(route);
    return listUrl ? !openApi.paths[listUrl.split('?')[0]]?.get : route.includes('[');
  });

  expect(unresolvedRoutes).toEqual([]);
});

it('has options only for routes that exist', () => {
  expect(listRoutes()).toEqual(expect.arrayContaining(Object.keys(ROUTE_OPTIONS)));
});
