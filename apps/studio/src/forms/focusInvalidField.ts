/** Focuses the first invalid field of the page. A button counts when it has `data-invalid`. */
export function focusInvalidField(): void {
  const invalidField = document.querySelector<HTMLElement>(
    ':is(input, textarea)[aria-invalid="true"], button[data-invalid]',
  );
  invalidField?.scrollIntoView({ block: 'center' });
  invalidField?.focus();
}
