import { createApiClient } from '@coached/api/client';
import { refreshStudioSessionEndpoint } from '@coached/api/endpoints/studioSession';
import { sendRequest, type Connection } from '@coached/api/sendRequest';

/** The studio has the same origin as the API, so the browser attaches the session cookie. */
export const connection: Connection = { baseUrl: '', fetch: (url, init) => fetch(url, init) };

export const apiClient = createApiClient({
  connection,
  initialAccessToken: null,
  async refreshAccessToken() {
    const { accessToken } = await sendRequest(connection, refreshStudioSessionEndpoint, {});
    return accessToken;
  },
});
