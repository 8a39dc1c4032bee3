import { useLocalStorage } from '@mantine/hooks';
import type { z } from 'zod';

/** Keeps a draft in local storage. A stored value that does not match `schema` reads as undefined. */
export function useStoredDraft<Draft>(
  key: string,
  schema: z.ZodType<Draft>,
): [draft: Draft | undefined, storeDraft: (draft: Draft) => void, removeDraft: () => void] {
  function deserializeDraft(json: string | undefined): Draft | undefined {
    try {
      return schema.parse(JSON.parse(json ?? ''));
    } catch {
      return undefined;
    }
  }

  return useLocalStorage<Draft | undefined>({
    key,
    deserialize: deserializeDraft,
    getInitialValueInEffect: false,
  });
}
