import { indexMovements, type Movement } from '@coached/domain/movement';
import { Badge, Group, Select, type SelectProps } from '@mantine/core';
import { useMemo, useState, type ReactElement } from 'react';
import { MovementPoster } from './MovementPoster.tsx';
import { searchMovements } from './searchMovements.ts';

const MAX_OPTION_COUNT = 30;

type MovementSelectProps = Omit<SelectProps, 'onSelect'> & {
  movements: readonly Movement[];
  /** The id of the selected movement. With a constant null, the field is cleared after each choice. */
  value: string | null;
  onSelect: (movement: Movement) => void;
};

function toOption({ id, name }: Movement): { value: string; label: string } {
  return { value: id, label: name };
}

export function MovementSelect({
  movements,
  value,
  onSelect,
  ...selectProps
}: MovementSelectProps): ReactElement {
  const [search, setSearch] = useState('');
  const matches = useMemo(
    () => searchMovements(movements, search).slice(0, MAX_OPTION_COUNT),
    [movements, search],
  );
  // Select processes all of its `data` on every render, so it gets only the movements that it shows.
  const movementById = indexMovements([...matches, ...movements.filter(({ id }) => id === value)]);

  function handleChange(movementId: string | null): void {
    const movement = movementById.get(movementId ?? '');
    setSearch('');
    if (movement) {
      onSelect(movement);
    }
  }

  return (
    <Select
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      comboboxProps={{
        // With absolute positioning, highlighting the first option scrolls the page to its top.
        floatingStrategy: 'fixed',
        keepMounted: false,
        shadow: 'md',
        preventPositionChangeWhenVisible: false,
      }}
      openOnFocus={false}
      maxDropdownHeight={320}
      nothingFoundMessage="No movement matches"
      data={Array.from(movementById.values(), toOption)}
      filter={() => matches.map(toOption)}
      renderOption={({ option }) => (
        <Group gap="sm" wrap="nowrap">
          <MovementPoster movement={movementById.get(option.value)} size={36} />
          {option.label}
          {!movementById.get(option.value)?.isBuiltIn && <Badge flex="none">Yours</Badge>}
        </Group>
      )}
      searchValue={search}
      onSearchChange={setSearch}
      {...selectProps}
      value={value}
      onChange={handleChange}
    />
  );
}
