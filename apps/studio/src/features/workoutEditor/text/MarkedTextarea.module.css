/* A copy of the text with its marks lies behind the transparent textarea and gives it its height. */
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.backdrop,
.textarea {
  grid-area: 1 / 1;
  padding: var(--mantine-spacing-sm);
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  font: 1rem / 1.6 var(--mantine-font-family);
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.backdrop {
  color: transparent;
}

.backdrop mark {
  border-bottom: 2px solid var(--mantine-color-error);
  background: var(--mantine-color-danger-2);
  color: inherit;
}

.textarea {
  overflow: hidden;
  border-color: var(--mantine-color-gray-4);
  background: transparent;
  color: inherit;
  resize: none;
}

.textarea::placeholder {
  color: var(--mantine-color-placeholder);
}

.textarea:focus {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -1px;
}
