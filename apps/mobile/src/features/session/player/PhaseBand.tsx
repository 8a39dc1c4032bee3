import { useAtom } from 'jotai';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../ui/AppText.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Row } from '../../../ui/layout.tsx';
import { useColors } from '../../../ui/theme.ts';
import { SPACING, type ColorName } from '../../../ui/tokens.ts';
import { isSoundOnAtom } from '../sessionAtoms.ts';
import { usePlayerScale } from './usePlayerScale.ts';

export function PhaseBand({ label, color }: { label: string; color: ColorName }): ReactElement {
  const colors = useColors();
  const scale = usePlayerScale();
  const [isSoundOn, setIsSoundOn] = useAtom(isSoundOnAtom);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Row
      style={{
        minHeight: 96 * scale,
        backgroundColor: colors[color],
        paddingLeft: SPACING.gutter,
        paddingRight: SPACING.tiny,
      }}
    >
      <AppText
        variant="statistic"
        role="heading"
        color="onAccent"
        allowFontScaling={false}
        style={{ flex: 1, fontSize: 48 * Math.max(scale, 0.75) }}
      >
        {label}
      </AppText>
      <IconButton
        icon={isSoundOn ? Volume2 : VolumeX}
        label={isSoundOn ? 'Turn sound off' : 'Turn sound on'}
        color="onAccent"
        onPress={() => setIsSoundOn(!isSoundOn)}
      />
    </Row>
  );
}
