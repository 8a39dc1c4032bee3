import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';

/** Mantine takes backgrounds from the first shades, fills from shade 6 and hover colors after it. */
function createPalette(
  tint: string,
  hoverTint: string,
  base: string,
  dark: string,
): MantineColorsTuple {
  return [tint, tint, hoverTint, hoverTint, base, base, base, dark, dark, dark];
}

export const theme = createTheme({
  black: '#16181B',
  primaryColor: 'accent',
  colors: {
    accent: createPalette('#FCEBE1', '#F8D9C7', '#B53C00', '#862C00'),
    info: createPalette('#E3F0FB', '#CBE2F6', '#0B5FA5', '#084A82'),
    success: createPalette('#E2F3E8', '#C8E8D4', '#136B3C', '#0E522E'),
    record: createPalette('#FCF1D2', '#F8E4AC', '#7A5500', '#5E4100'),
    danger: createPalette('#FBE9E7', '#F6D2CF', '#B3261E', '#8C1D18'),
    gray: [
      '#F7F5F0',
      '#ECE9E2',
      '#E4E0D7',
      '#DDD9CF',
      '#7A808A',
      '#6B727C',
      '#555C66',
      '#3D434B',
      '#262A30',
      '#16181B',
    ],
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: {
    fontFamily: '"Barlow Condensed", sans-serif',
    sizes: {
      h1: { fontSize: '2.5rem', lineHeight: '1.1' },
      h2: { fontSize: '1.625rem', lineHeight: '1.2' },
      h3: { fontSize: '1.25rem', lineHeight: '1.2' },
    },
  },
  components: {
    Badge: { defaultProps: { variant: 'light', tt: 'none', fz: 'xs', fw: 600 } },
    Card: { defaultProps: { withBorder: true, radius: 'lg', padding: 'lg' } },
    Modal: {
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close' },
        transitionProps: { exitDuration: 0 },
      },
    },
    Notification: { defaultProps: { closeButtonProps: { 'aria-label': 'Dismiss' } } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: { '--mantine-color-error': 'var(--mantine-color-danger-6)' },
  dark: {},
});
