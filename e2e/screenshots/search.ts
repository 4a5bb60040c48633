import { defineScreenshots, type Scenario } from '../support/screenshots';

function searchFor(text: string): Scenario {
  return { path: '/search', interact: (page) => page.getByRole('searchbox').fill(text) };
}

defineScreenshots('search', {
  start: { path: '/search' },
  name: searchFor('Dana'),
  number: searchFor('41'),
  cheque: searchFor('5466'),
  unit: searchFor('Salmiya'),
  'no-matches': searchFor('Zayed'),
  error: { ...searchFor('Dana'), state: 'error' },
});
