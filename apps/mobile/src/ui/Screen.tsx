import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
  type TextInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.tsx';
import { Column, Row } from './layout.tsx';
import { IsScreenCoveredContext } from './screenCoverage.ts';
import { useActiveColorScheme, useColors } from './theme.ts';
import { CONTROL_HEIGHT, MOTION_DURATION_MS, SPACING } from './tokens.ts';

export type ScreenProps = {
  title?: string;
  /** The control before the title, such as the back button. */
  leading?: ReactNode;
  /** Icon buttons after the title. */
  actions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** True for a tab, whose tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Usually one `ScrollContent` or `ListContent`. */
  children: ReactNode;
};

export function Screen({
  title,
  leading,
  actions,
  footer,
  isTab,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : bottom;
  const isCovered = use(IsScreenCoveredContext);
  const titleRef = useRef<TextInstance>(null);

  // Moves a screen reader to the title once the screen has slid into view.
  useEffect(() => {
    if (isTab || isCovered) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
      }
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isTab, isCovered]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-paddingBottom}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {/* The last StatusBar to mount sets the style, even from a covered screen. */}
      {!isCovered && (
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      <View
        style={{
          flex: 1,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom,
        }}
      >
        {(title !== undefined || leading) && (
          <Row gap="none" style={[styles.header, !leading && { paddingLeft: SPACING.gutter }]}>
            {leading}
            <Column isFlexible>
              {title !== undefined && (
                <AppText
                  ref={titleRef}
                  variant="screenTitle"
                  role="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.3}
                >
                  {title}
                </AppText>
              )}
            </Column>
            {actions}
          </Row>
        )}
        <Column gap="none" isFlexible>
          {children}
        </Column>
        {footer && (
          <Column gap="small" style={[styles.footer, { borderColor: colors.raised }]}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_HEIGHT, padding: SPACING.tiny },
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium, borderTopWidth: 1 },
});
