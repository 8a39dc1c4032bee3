import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.tsx';
import { useColors } from './theme.ts';
import { CARD_RADIUS, MIN_TOUCH_SIZE, SPACING } from './tokens.ts';

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** A modal panel at the bottom of the screen, open while it is mounted. iOS shows one at a time. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{ flex: 1, backgroundColor: colors.scrim }}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + MIN_TOUCH_SIZE }}
        />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.raised }]}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.gutter },
          ]}
        >
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  content: { padding: SPACING.gutter, paddingTop: SPACING.section, gap: SPACING.medium },
});
