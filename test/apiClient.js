import {ApiError, OFFLINE_ERROR_CODE} from '../src/services/api/client';

export const rejectAsOffline = () =>
  Promise.reject(new ApiError(OFFLINE_ERROR_CODE, 'no server in this test'));

/**
 * `handlers` maps a route such as `GET /posts` to a function of the request's config or body. Any
 * other request fails as offline.
 */
export const createTestApiClient = (handlers = {}) => ({
  ...Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map(method => [
      method,
      jest.fn(async (url, request) =>
        (handlers[`${method.toUpperCase()} ${url}`] ?? rejectAsOffline)(
          request,
        ),
      ),
    ]),
  ),
  getUri: ({url}) => url,
});
