import {parseApiUrl} from './network';

test.each([
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['http://localhost:8082', 'http://localhost:8082'],
])('accepts %j', (value, expected) => {
  expect(parseApiUrl(value)).toBe(expected);
});

test('refuses plain HTTP to another machine', () => {
  expect(() => parseApiUrl('http://api.example.com')).toThrow('must use https');
});

test('refuses a missing address', () => {
  expect(() => parseApiUrl(undefined)).toThrow('must be set');
});
