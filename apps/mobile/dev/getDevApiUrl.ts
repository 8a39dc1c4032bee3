const DEV_API_PORT = 3000;

/** The development API runs on the computer whose Metro server delivered `bundleUrl`. */
export function getDevApiUrl(bundleUrl: string): string {
  const host = /^https?:\/\/([^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${host}:${DEV_API_PORT}`;
}
