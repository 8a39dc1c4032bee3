.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

@media (width >= 68em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 19rem;
  }

  .summary {
    position: sticky;
    top: var(--mantine-spacing-lg);
    overflow-y: auto;
    max-height: calc(100dvh - 6.5rem);
  }
}
