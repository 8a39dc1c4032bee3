import type { AppConfig } from './platform/platform.ts';

/** The addresses in release builds. Replace them before the first release. */
export const productionConfig: AppConfig = {
  apiUrl: 'https://app.coached-workout.example',
  termsUrl: 'https://coached-workout.example/terms',
  privacyUrl: 'https://coached-workout.example/privacy',
  supportUrl: 'https://coached-workout.example/support',
};
