import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app/createApp.tsx';
import { createNativePlatform } from './src/platform/native/createNativePlatform.ts';
import { reportUnhandledRejections } from './src/platform/native/reportUnhandledRejections.ts';
import { productionConfig } from './src/productionConfig.ts';

const platform = createNativePlatform(productionConfig);
reportUnhandledRejections(platform.crashReporter);
AppRegistry.registerComponent(appName, () => createApp(platform));
