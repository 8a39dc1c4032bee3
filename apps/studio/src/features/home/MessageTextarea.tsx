import { MAX_MESSAGE_LENGTH } from '@coached/domain/coachMessage';
import { countCodePoints } from '@coached/domain/text';
import { Textarea, type TextareaProps } from '@mantine/core';
import type { ReactElement } from 'react';

/** Shows the length against the limit, and never truncates. */
export function MessageTextarea({
  value = '',
  ...props
}: TextareaProps & { value?: string }): ReactElement {
  return (
    <Textarea
      {...props}
      value={value}
      rows={4}
      description={`${countCodePoints(value.trim())}/${MAX_MESSAGE_LENGTH}`}
      inputWrapperOrder={['label', 'input', 'error', 'description']}
    />
  );
}
