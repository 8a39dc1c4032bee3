import { indexMovements, type Movement } from '@coached/domain/movement';
import { Badge, Group, Select, type SelectProps } from '@mantine/core';
import { useState, type ReactElement } from 'react';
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
  onSelect,
  ...selectProps
}: MovementSelectProps): ReactElement {
  const [search, setSearch] = useState('');
  const movementById = indexMovements(movements);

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
      comboboxProps={{ keepMounted: false, shadow: 'md' }}
      maxDropdownHeight={320}
      nothingFoundMessage="No movement matches"
      data={movements.map(toOption)}
      filter={(input) =>
        searchMovements(movements, input.search).slice(0, MAX_OPTION_COUNT).map(toOption)
      }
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
      onChange={handleChange}
    />
  );
}
