import type { Account } from '../account/account.ts';
import { createStoredAtom } from './createStoredAtom.ts';
import type { Write } from './write.ts';

export type WriteEntry<Input = unknown> = {
  id: string;
  kind: string;
  input: Input;
  /** Why the server refused the write, in the member's words. Null while the entry is pending. */
  failureText: string | null;
};

/** The changes that the server has not confirmed, oldest first. */
export const writeQueueAtom = createStoredAtom<WriteEntry[]>('writeQueue', []);

/** Validates and stores `input` before it returns. `startWriteSender` sends it. */
export function enqueueWrite<Input>(
  { store, platform }: Account,
  write: Write<Input>,
  input: NoInfer<Input>,
): void {
  const entry = {
    id: platform.createUuid(),
    kind: write.kind,
    input: write.inputSchema.parse(input),
    failureText: null,
  };
  store.set(writeQueueAtom, [...store.get(writeQueueAtom), entry]);
}

export function removeWrite({ store }: Account, entryId: string): void {
  store.set(
    writeQueueAtom,
    store.get(writeQueueAtom).filter(({ id }) => id !== entryId),
  );
}

/** A null `failureText` makes a failed entry pending again. */
export function setWriteFailure(
  { store }: Account,
  entryId: string,
  failureText: string | null,
): void {
  store.set(
    writeQueueAtom,
    store
      .get(writeQueueAtom)
      .map((entry) => (entry.id === entryId ? { ...entry, failureText } : entry)),
  );
}

export function isEntryOf<Input>(
  write: Write<Input>,
  entry: WriteEntry,
): entry is WriteEntry<Input> {
  return entry.kind === write.kind;
}

export function isPendingEntry(entry: WriteEntry): boolean {
  return entry.failureText === null;
}
