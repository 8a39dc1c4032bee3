import { useSetAtom } from 'jotai';
import { Linking } from 'react-native';
import { noticeAtom } from './noticeAtom.ts';

/** The result opens `url` outside the app, or shows a notice when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const setNotice = useSetAtom(noticeAtom);
  return (url) => {
    Linking.openURL(url).catch(() => setNotice({ message: `Can’t open ${url}` }));
  };
}
