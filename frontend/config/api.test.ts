import { parseApiBaseUrl } from './api';

it('accepts an HTTPS URL and removes its trailing slash', () => {
  expect(parseApiBaseUrl('https://example.com/api/')).toBe('https://example.com/api');
});

it.each([undefined, '', 'api.example.com', 'http://api.example.com'])('rejects %p', (value) => {
  expect(() => parseApiBaseUrl(value)).toThrow('EXPO_PUBLIC_API_BASE_URL must be an HTTPS URL');
});
