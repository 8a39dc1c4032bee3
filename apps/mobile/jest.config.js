const { availableParallelism } = require('node:os');

const PACKAGES_TO_TRANSFORM = [
  '@react-native',
  '@shopify/react-native-skia',
  'jotai',
  'lucide-react-native',
  'react-native[^/]*',
  'uuid',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['dev', 'src', 'test'],
  // A file named *.ios.test.ts or *.android.test.ts runs on that platform only.
  testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.`],
  testEnvironment: './test/setup/SkiaEnvironment.js',
  resolver: './test/setup/resolver.js',
  setupFilesAfterEnv: ['./test/setup/setUpTestFile.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './test/setup/startServer.mjs',
  globalTeardown: './test/setup/stopServer.mjs',
  testTimeout: 120_000,
  // The default is one worker on a 2-core machine, although tests mostly wait for the server.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '2GB',
  // On a busy machine, releasing a worker's 1 GB of memory takes longer than the default 500 ms.
  workerGracefulExitTimeout: 5000,
};
