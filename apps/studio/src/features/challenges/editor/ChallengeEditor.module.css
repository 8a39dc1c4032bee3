.actionBar {
  z-index: 2;
  bottom: var(--mantine-spacing-sm);
}

/* Keeps a control that receives keyboard focus from scrolling to behind the bar. */
html:has(.actionBar:not(:focus-within)) {
  scroll-padding-bottom: 8rem;
}
