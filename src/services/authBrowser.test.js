import {openAuthSessionAsync} from 'expo-web-browser';
import {createAuthBrowser} from './authBrowser';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));

const AUTHORIZATION_URL = 'https://example.com/authorize';

const completeSession = result => {
  openAuthSessionAsync.mockResolvedValue(result);
  return createAuthBrowser().requestAuthorization(AUTHORIZATION_URL);
};

test("the browser waits for the app's own address", async () => {
  await completeSession({type: 'cancel'});
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    AUTHORIZATION_URL,
    'toti://oauth',
  );
});

test.each([
  ['toti://oauth?code=a-b_c', {code: 'a-b_c', error: null}],
  // Facebook appends this fragment, and browsers keep it across redirects.
  ['toti://oauth?code=abc#_=_', {code: 'abc', error: null}],
  ['toti://oauth?error=oauth_failed', {code: null, error: 'oauth_failed'}],
])('%s is parsed', async (url, expectedResult) => {
  expect(await completeSession({type: 'success', url})).toEqual(expectedResult);
});

test.each(['cancel', 'dismiss'])('result %s is a cancellation', async type => {
  expect((await completeSession({type})).error).toBe('oauth_cancelled');
});
