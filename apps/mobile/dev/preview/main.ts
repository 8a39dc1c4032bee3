import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserPlatform } from './createBrowserPlatform.ts';
import './preview.css';

// Skia reads CanvasKit when it is imported, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { createApp } = await import('../../src/app/createApp.tsx');

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(createElement(createApp(createBrowserPlatform())));
