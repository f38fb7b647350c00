function addressIn({ release, setting }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
  jest.replaceProperty(globalThis, '__DEV__', !release);
  process.env.EXPO_PUBLIC_API_URL = setting;
  return require('./api-address').API_URL;
}

test('a development build calls the machine that serves the bundle', () => {
  expect(addressIn({ release: false, setting: '' })).toBe('http://192.168.1.20:8080');
});

test('a release build takes an https address', () => {
  expect(addressIn({ release: true, setting: ' https://api.test/ ' })).toBe('https://api.test');
});

test.each(['http://api.test', ''])('a release build refuses the address "%s"', (setting) => {
  expect(() => addressIn({ release: true, setting })).toThrow('https://');
});
