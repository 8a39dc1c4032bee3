import { atom } from 'jotai';
import type { Route, TabName } from './route.ts';

/** A short message above every screen. A tap on it opens `route` or `tabName`. */
export const noticeAtom = atom<{ message: string; route?: Route; tabName?: TabName } | null>(null);
