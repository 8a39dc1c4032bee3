import { atom, type WritableAtom } from 'jotai';
import { atomWithDefault } from 'jotai/utils';
import { z } from 'zod';
import { accountAtom, type Account } from '../account/account.ts';

/** When a stored shape changes, increment this and convert older values in `readStoredValue`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export type StoredAtom<Value> = WritableAtom<Value, [value: Value], void>;

function readStoredValue<Value>(
  { storage, platform }: Account,
  key: string,
  initialValue: Value,
): Value {
  const text = storage.getItem(key);
  if (text === null) {
    return initialValue;
  }
  try {
    // The format version guarantees the shape of the value.
    return envelopeSchema.parse(JSON.parse(text)).value as Value;
  } catch (error) {
    // The next write replaces `key`, so the unreadable text is kept under another.
    storage.setItem(`${key}.unreadable`, text);
    platform.crashReporter.recordError(error);
    return initialValue;
  }
}

/** Returns an atom whose JSON value is written to the account's storage before it changes. */
export function createStoredAtom<Value>(key: string, initialValue: Value): StoredAtom<Value> {
  const valueAtom = atomWithDefault((get) => readStoredValue(get(accountAtom), key, initialValue));
  return atom(
    (get) => get(valueAtom),
    (get, set, value: Value) => {
      get(accountAtom).storage.setItem(
        key,
        JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
      );
      set(valueAtom, value);
    },
  );
}
