.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-lg);
  padding-bottom: 4rem;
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

.actionBar {
  position: fixed;
  z-index: 10;
  inset: auto 0 0 var(--app-shell-navbar-offset, 0);
  padding: var(--mantine-spacing-sm) var(--app-shell-padding);
  border-top: 1px solid var(--mantine-color-gray-3);
  background: var(--mantine-color-white);
}

/* Keeps a focused field clear of the action bar. */
html:has(.actionBar) {
  scroll-padding-block: 6rem;
}
