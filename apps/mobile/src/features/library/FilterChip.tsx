import { useAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { RadioList } from '../../ui/OptionList.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { selectedOptionsAtom, type Filter, type FilterOption } from './libraryFilters.ts';

export function FilterChip({ filter: { label, options } }: { filter: Filter }): ReactElement {
  const [selectedOptions, setSelectedOptions] = useAtom(selectedOptionsAtom);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selectedOptions[label];

  const selectOption = (option: FilterOption | undefined): void => {
    setSelectedOptions({ ...selectedOptions, [label]: option });
    setIsOpen(false);
  };
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        accessibilityLabel={`${label}: ${selectedOption?.label ?? 'Any'}`}
        trailingIcon={ChevronDown}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RadioList
            label={label}
            options={[
              { label: 'Any', value: undefined },
              ...options.map((option) => ({ label: option.label, value: option })),
            ]}
            value={selectedOption}
            onChange={selectOption}
          />
        </Sheet>
      )}
    </>
  );
}
