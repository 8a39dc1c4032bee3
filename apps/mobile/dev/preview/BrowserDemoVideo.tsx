import type { ReactElement } from 'react';
import type { DemoVideoProps } from '../../src/platform/demoAssets.ts';

export function BrowserDemoVideo({ source, onError }: DemoVideoProps): ReactElement {
  const uri = typeof source === 'number' ? undefined : source.uri;
  return (
    <video
      src={uri}
      onError={onError}
      autoPlay
      loop
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
