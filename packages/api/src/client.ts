import type { Endpoint, EndpointInput, EndpointResponse } from './endpoint.ts';
import { hasErrorCode } from './errors.ts';
import { sendRequest, type Connection } from './sendRequest.ts';

export type ApiClient = {
  /** Sends a request as the signed-in user. After a 401 it refreshes the token and retries once. */
  call<T extends Endpoint>(endpoint: T, input: EndpointInput<T>): Promise<EndpointResponse<T>>;
  /** Returns a token other than `rejectedToken`. Concurrent callers share one refresh. */
  getAccessToken(rejectedToken?: string): Promise<string>;
};

type ApiClientOptions = {
  connection: Connection;
  initialAccessToken: string | null;
  refreshAccessToken: () => Promise<string>;
};

export function createApiClient({
  connection,
  initialAccessToken,
  refreshAccessToken,
}: ApiClientOptions): ApiClient {
  let accessToken = initialAccessToken;
  let pendingRefresh: Promise<string> | null = null;

  async function replaceAccessToken(): Promise<string> {
    accessToken = await refreshAccessToken();
    return accessToken;
  }

  async function getAccessToken(rejectedToken?: string): Promise<string> {
    if (accessToken !== null && accessToken !== rejectedToken) {
      return accessToken;
    }
    pendingRefresh ??= replaceAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    getAccessToken,
    async call(endpoint, input) {
      const firstToken = await getAccessToken();
      try {
        return await sendRequest(connection, endpoint, input, firstToken);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        return sendRequest(connection, endpoint, input, await getAccessToken(firstToken));
      }
    },
  };
}
