import { AppState, Linking } from 'react-native';

/** Reports the link that launched the app and every later one, for the life of the process. */
export function observeLinks(listener: (url: string) => void): void {
  let lastLaunchUrl: string | null | undefined;

  async function reportLaunchUrl(): Promise<void> {
    const launchUrl = await Linking.getInitialURL();
    if (launchUrl && launchUrl !== lastLaunchUrl) {
      listener(launchUrl);
    }
    lastLaunchUrl = launchUrl;
  }

  Linking.addEventListener('url', ({ url }) => listener(url));
  void reportLaunchUrl();
  // On Android the process outlives its activity, and a link that starts a new one emits no event.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void reportLaunchUrl();
    }
  });
}
