import { ActionIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  /** The button stays focusable, so that keyboard focus survives when it becomes disabled. */
  isDisabled?: boolean;
  onClick: () => void;
};

export function IconButton({
  icon: Icon,
  label,
  isDisabled = false,
  onClick,
}: IconButtonProps): ReactElement {
  return (
    <ActionIcon
      variant="subtle"
      color="gray"
      size={36}
      opacity={isDisabled ? 0.3 : 1}
      title={label}
      aria-label={label}
      aria-disabled={isDisabled}
      onClick={isDisabled ? undefined : onClick}
    >
      <Icon size={18} />
    </ActionIcon>
  );
}
