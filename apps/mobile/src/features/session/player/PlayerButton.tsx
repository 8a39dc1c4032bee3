import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from '../../../ui/AppText.tsx';
import type { Action } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { useColors } from '../../../ui/theme.ts';
import { CARD_RADIUS } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { usePlayerScale } from './usePlayerScale.ts';

type PlayerButtonProps = Action & {
  /** A button without an icon is the format's main tap. */
  icon?: LucideIcon;
  /** The button's share of its row. */
  flex: number;
  isDisabled?: boolean;
};

/** A target large enough for a wet hand. */
export function PlayerButton({
  label,
  onPress,
  icon,
  flex,
  isDisabled,
}: PlayerButtonProps): ReactElement {
  const colors = useColors();
  const minHeight = Math.max(56, (icon ? 76 : 96) * usePlayerScale());
  const backgroundColor = icon ? colors.raised : colors.accent;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={{ flex, minHeight, backgroundColor, alignItems: 'center', borderRadius: CARD_RADIUS }}
    >
      {icon && <Icon icon={icon} />}
      <AppText
        variant={icon ? 'label' : 'screenTitle'}
        color={icon ? 'text' : 'onAccent'}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
