.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
}

.row + .row {
  border-top: 1px solid var(--mantine-color-gray-2);
}

.row > :first-child {
  flex: 1 1 14rem;
}
