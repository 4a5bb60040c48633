import { defineScreenshots } from '../support/screenshots';

defineScreenshots('home', {
  home: { path: '/' },
  empty: { path: '/', account: 'newOwner' },
});
