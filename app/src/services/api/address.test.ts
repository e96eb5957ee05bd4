function addressIn(build: 'development' | 'release', url: string) {
  const [dev, configured] = [globalThis.__DEV__, process.env.EXPO_PUBLIC_SERVER_URL];
  globalThis.__DEV__ = build === 'development';
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  let address;
  jest.isolateModules(() => (address = jest.requireActual('./address')));
  globalThis.__DEV__ = dev;
  process.env.EXPO_PUBLIC_SERVER_URL = configured;
  return address;
}

test('a release build takes only an https server', () => {
  expect(addressIn('release', 'https://example.org/')).toMatchObject({
    serverUrl: 'https://example.org',
    serverProblem: undefined,
  });
  expect(addressIn('release', 'http://example.org')).toMatchObject({
    serverUrl: '',
    serverProblem: expect.stringContaining('not https'),
  });
});

test('a development build takes plain http, and says so when it has no address', () => {
  expect(addressIn('development', 'http://example.org').serverUrl).toBe('http://example.org');
  expect(addressIn('development', '').serverProblem).toContain('EXPO_PUBLIC_SERVER_URL');
});
