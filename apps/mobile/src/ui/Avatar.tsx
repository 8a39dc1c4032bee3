import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from './AppText.tsx';
import { useColors } from './theme.ts';

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

type AvatarProps = { name: string; avatarUrl: string | null; size?: number };

/** The initials stay visible while the image loads, and when it fails to. */
export function Avatar({ name, avatarUrl, size = 44 }: AvatarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.raised },
      ]}
    >
      <AppText
        variant="cardTitle"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.55 }}
      >
        {getInitials(name)}
      </AppText>
      {avatarUrl !== null && <Image source={{ uri: avatarUrl }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
