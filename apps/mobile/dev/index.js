import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createApp } from '../src/app/createApp.tsx';
import { createDebugPlatform } from './createDebugPlatform.ts';

const platform = createDebugPlatform();
AppRegistry.registerComponent(appName, () => createApp(platform));
