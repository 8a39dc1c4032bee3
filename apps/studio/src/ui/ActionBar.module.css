.bar {
  position: fixed;
  z-index: 10;
  inset: auto 0 0 var(--app-shell-navbar-offset, 0);
  padding: var(--mantine-spacing-sm) var(--app-shell-padding);
  border-top: 1px solid var(--mantine-color-gray-3);
  background: var(--mantine-color-white);
}

/* These two rules keep the end of the page and a focused field clear of the bar. */
main:has(.bar) {
  padding-bottom: 6rem;
}

html:has(.bar) {
  scroll-padding-block: 6rem;
}
