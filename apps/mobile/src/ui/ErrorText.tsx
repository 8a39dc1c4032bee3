import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText.tsx';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText variant="secondary" color="danger" role="alert">
      {message}
    </AppText>
  ) : null;
}
