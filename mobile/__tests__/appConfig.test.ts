import validateConfig from '../app.config';

const config = { name: 'Metier' };

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each(['', 'api.example.com', 'http://api.example.com', 'https://'])(
  'fails the production build when EXPO_PUBLIC_API_URL is "%s"',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(() => validateConfig({ config })).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);

test('accepts an https API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(validateConfig({ config })).toBe(config);
});
