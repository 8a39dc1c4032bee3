import { JsiSkApi } from '@shopify/react-native-skia/src/skia/web';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// These are the objects that Skia's native module installs on a phone.
NativeModules.RNSkiaModule = { install: () => true };
globalThis.SkiaApi = JsiSkApi(globalThis.CanvasKit);
globalThis.SkiaViewApi = { setJsiProperty() {}, requestRedraw() {} };

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server arrive at any time, so updates outside `act` are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The preset has no native views, so React logs this whenever the pager or a list receives a command.
const logError = console.error;
console.error = (...values) => {
  if (
    !String(values[0]).includes(
      "dispatchCommand was called with a ref that isn't a native component",
    )
  ) {
    logError(...values);
  }
};
