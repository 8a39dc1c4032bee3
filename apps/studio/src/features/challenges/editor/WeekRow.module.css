.week {
  padding-top: var(--mantine-spacing-md);
  border-top: 1px solid var(--mantine-color-gray-2);
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr));
  gap: var(--mantine-spacing-xs);
  margin: 0;
  padding: 0;
}
