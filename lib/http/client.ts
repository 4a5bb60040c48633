import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as a repeated parameter: `status=draft&status=active`.
  paramsSerializer: { indexes: null },
});
