import { clearCollections } from './collection';
import { resetUser } from './handlers/session';
import { server } from './index';

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => {
  server.resetHandlers();
  clearCollections();
  resetUser();
});

afterAll(() => server.close());
