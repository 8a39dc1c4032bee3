import { atom } from 'jotai';
import type { Route } from './route.ts';

/** A short message above every screen. A tap on it opens `route`. */
export const noticeAtom = atom<{ message: string; route?: Route } | null>(null);
