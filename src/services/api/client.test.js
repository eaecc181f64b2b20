import {createServer} from 'node:http';
import {createApiClient} from './client';

let server;
let token;

/** Starts a server that answers every request with `status`, `body` and `headers`. */
const createTestClient = async ({status = 200, body = '{}', headers}) => {
  server = createServer((_, response) =>
    response.writeHead(status, {Connection: 'close', ...headers}).end(body),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  token = 'first-token';
  const callbacks = {onTokenRenewed: jest.fn(), onUnauthorized: jest.fn()};
  const client = createApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => token,
    ...callbacks,
  });
  return {client, ...callbacks};
};

const UNAUTHORIZED = {status: 401, body: '{"code": "invalid_token"}'};

afterEach(() => server.close());

test("a refusal keeps the server's error code", async () => {
  const {client} = await createTestClient({
    status: 409,
    body: '{"code": "username_taken"}',
  });
  await expect(client.get('/')).rejects.toMatchObject({code: 'username_taken'});
});

test.each([
  ['a failing server', {status: 503, body: '{"code": "database_unavailable"}'}],
  ['a captive portal', {body: '<html></html>'}],
])('%s counts as offline', async (_, response) => {
  const {client} = await createTestClient(response);
  await expect(client.get('/')).rejects.toMatchObject({code: 'offline'});
});

test('a renewed token is handed on', async () => {
  const {client, onTokenRenewed} = await createTestClient({
    headers: {'X-Session-Token': 'renewed-token'},
  });
  await client.get('/');
  expect(onTokenRenewed).toHaveBeenCalledWith('renewed-token');
});

test('a 401 ends the session', async () => {
  const {client, onUnauthorized} = await createTestClient(UNAUTHORIZED);
  await expect(client.get('/')).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledWith('invalid_token');
});

test("a 401 for a previous account's token does not end the session", async () => {
  const {client, onUnauthorized} = await createTestClient(UNAUTHORIZED);
  const request = client.get('/');
  token = 'second-token';
  await expect(request).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});
