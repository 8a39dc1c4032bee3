import { Card } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './RowList.module.css';

type RowListProps<Item> = {
  label: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Returns the cells of a row. The first cell takes the free width. */
  children: (item: Item, index: number) => ReactNode;
};

export function RowList<Item>({
  label,
  items,
  getKey,
  children,
}: RowListProps<Item>): ReactElement {
  return (
    <Card component="ul" aria-label={label} padding={0} m={0}>
      {items.map((item, index) => (
        <li key={getKey(item)} className={classes.row}>
          {children(item, index)}
        </li>
      ))}
    </Card>
  );
}
