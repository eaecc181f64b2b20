import {create as createAxios} from 'axios';
import {CodedError} from '../../domain/CodedError';

const REQUEST_TIMEOUT_MS = 10000;
const RENEWED_TOKEN_HEADER = 'x-session-token';

/** The `code` of an ApiError when the server is unreachable, slow or failing. */
export const OFFLINE_ERROR_CODE = 'offline';

export class ApiError extends CodedError {
  name = 'ApiError';
}

const convertError = ({response, message}) =>
  response?.status < 500 && response.data?.code
    ? new ApiError(response.data.code, response.data.message)
    : new ApiError(OFFLINE_ERROR_CODE, message);

/** Creates an axios instance whose calls resolve to the response body and reject with ApiError. */
export const createApiClient = ({
  baseUrl,
  getToken,
  onTokenRenewed,
  onUnauthorized,
}) => {
  const client = createAxios({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});
  // A late response to a previous account's request must not affect the current session.
  const usesCurrentToken = config =>
    config.headers.Authorization === `Bearer ${getToken()}`;

  client.interceptors.request.use(
    config => {
      const token = getToken();
      if (token) {
        config.headers.Authorization = `Bearer ${token}`;
      }
      return config;
    },
    null,
    {synchronous: true},
  );

  client.interceptors.response.use(
    ({data, headers, config}) => {
      if (typeof data !== 'object') {
        // A captive portal answers 200 with its own page.
        throw new ApiError(
          OFFLINE_ERROR_CODE,
          `response to ${config.url} is not JSON`,
        );
      }
      if (headers[RENEWED_TOKEN_HEADER] && usesCurrentToken(config)) {
        onTokenRenewed(headers[RENEWED_TOKEN_HEADER]);
      }
      return data;
    },
    error => {
      const apiError = convertError(error);
      if (error.response?.status === 401 && usesCurrentToken(error.config)) {
        onUnauthorized(apiError.code);
      }
      throw apiError;
    },
  );
  return client;
};
