import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import type { ReactElement } from 'react';

const DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 100;

type SearchInputProps = {
  label: string;
  /** Called when typing pauses. */
  onSearch: (search: string) => void;
};

export function SearchInput({ label, onSearch }: SearchInputProps): ReactElement {
  const handleChange = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      maxLength={MAX_SEARCH_LENGTH}
      flex="1 1 auto"
      data-autofocus
      onChange={(event) => handleChange(event.currentTarget.value)}
    />
  );
}
