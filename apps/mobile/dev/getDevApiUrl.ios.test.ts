import { getDevApiUrl } from './getDevApiUrl.ts';

test.each([
  ['http://localhost:8081/dev/index.bundle?platform=ios', 'http://localhost:3000'],
  ['http://192.168.1.20:8081/dev/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  ['file:///CoachedWorkout.app/main.jsbundle', 'http://localhost:3000'],
])('the bundle at %s calls the API at %s', (bundleUrl, expectedUrl) => {
  expect(getDevApiUrl(bundleUrl)).toBe(expectedUrl);
});
