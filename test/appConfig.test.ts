import createAppConfig from '../app.config';

beforeEach(() => {
  delete process.env.RATES_URL;
  delete process.env.RELEASE_BUILD;
});

test('passes RATES_URL to the app', () => {
  process.env.RATES_URL = 'https://example.com/rates.json';

  expect(createAppConfig().extra).toEqual({ ratesUrl: 'https://example.com/rates.json' });
});

test('rejects a RATES_URL without HTTPS', () => {
  process.env.RATES_URL = 'http://example.com/rates.json';

  expect(createAppConfig).toThrow('RATES_URL must be an HTTPS URL');
});

test('a release build requires RATES_URL', () => {
  process.env.RELEASE_BUILD = '1';

  expect(createAppConfig).toThrow('RATES_URL is required');
});
