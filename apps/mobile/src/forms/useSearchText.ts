import { searchTextSchema } from '@coached/domain/text';
import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

type SearchText = {
  /** The props of a `SearchField`. */
  field: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  /** The last valid text, trimmed, after typing has paused. */
  search: string;
};

export function useSearchText(initialText = ''): SearchText {
  const [text, setText] = useState(initialText);
  const [search, setSearch] = useState(initialText);
  const { data: validText, error } = searchTextSchema.safeParse(text);

  useEffect(() => {
    if (validText === undefined) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setSearch(validText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [validText]);

  return {
    search,
    field: { value: text, onChangeText: setText, error: error?.issues[0]?.message },
  };
}
