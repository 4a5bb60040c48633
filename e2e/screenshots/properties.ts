import { fillField } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

defineScreenshots('properties', {
  tree: { path: '/properties' },
  empty: { path: '/properties', account: 'newOwner' },
  search: { path: '/properties', interact: (page) => page.getByRole('searchbox').fill('20') },
  building: { path: pathToFirst('/buildings', '/buildings/:id') },
  'building-form': {
    path: '/buildings/new',
    interact: async (page, t) => {
      await fillField(page, t('properties.batch.floorCount'), '10');
      await fillField(page, t('properties.batch.unitsPerFloor'), '6');
    },
  },
  unit: { path: pathToFirst('/units?status=renewing', '/units/:id') },
  'unit-form': { path: pathToFirst('/units', '/units/:id/edit') },
});
