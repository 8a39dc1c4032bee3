import { Group } from '@mantine/core';
import { ArrowDown, ArrowUp, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton.tsx';

type ListItemControlsProps<Item> = {
  /** Completes the labels, as in "Move Fran up". */
  name: string;
  items: readonly Item[];
  item: Item;
  onReorder: (items: Item[]) => void;
  onRemove: () => void;
};

/** The buttons that move `item` within `items` and remove it. */
export function ListItemControls<Item>({
  name,
  items,
  item,
  onReorder,
  onRemove,
}: ListItemControlsProps<Item>): ReactElement {
  const index = items.indexOf(item);
  const moveItem = (newIndex: number): void =>
    onReorder(items.toSpliced(index, 1).toSpliced(newIndex, 0, item));

  return (
    <Group gap={0} wrap="nowrap">
      <IconButton
        icon={ArrowUp}
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onClick={() => moveItem(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${name} down`}
        isDisabled={index === items.length - 1}
        onClick={() => moveItem(index + 1)}
      />
      <IconButton icon={X} label={`Remove ${name}`} onClick={onRemove} />
    </Group>
  );
}
