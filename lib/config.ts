import Constants from 'expo-constants';

const { apiUrl, apiPort } = Constants.expoConfig?.extra ?? {};
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The build's `API_URL`. Without one, the API runs on the host that serves the bundle. */
export const API_URL: string =
  typeof apiUrl === 'string' ? apiUrl : `http://${bundlerHost}:${apiPort}`;
