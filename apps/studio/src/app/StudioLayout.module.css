.skipLink {
  position: fixed;
  z-index: var(--mantine-z-index-max);
  top: var(--mantine-spacing-xs);
  left: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-xl);
  background: var(--mantine-color-white);
  color: var(--mantine-color-anchor);
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}
