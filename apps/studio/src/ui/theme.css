body {
  background: var(--mantine-color-gray-0);
  overflow-wrap: anywhere;
}

.mantine-Modal-title {
  font: 700 var(--mantine-h2-font-size) / 1.2 var(--mantine-font-family-headings);
}
