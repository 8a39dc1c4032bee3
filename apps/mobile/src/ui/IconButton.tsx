import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import type { ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type IconButtonProps = Action & { icon: LucideIcon; color?: ColorName; isDisabled?: boolean };

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={{ alignItems: 'center' }}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
