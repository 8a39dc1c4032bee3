import { useAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../ui/Toast.tsx';
import { noticeAtom } from './noticeAtom.ts';
import { useNavigation } from './useNavigation.ts';

const NOTICE_DURATION_MS = 4000;

export function NoticeOverlay(): ReactElement | null {
  const [notice, setNotice] = useAtom(noticeAtom);
  const { pushRoute, openTab } = useNavigation();

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timeoutId = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notice, setNotice]);

  if (!notice) {
    return null;
  }
  const handlePress = (): void => {
    setNotice(null);
    if (notice.route) {
      pushRoute(notice.route);
    } else if (notice.tabName) {
      openTab(notice.tabName);
    }
  };
  return <Toast message={notice.message} onPress={handlePress} />;
}
