import type { ReactionCount } from '@coached/domain/feed/post';
import { REACTION_LABELS } from '@coached/domain/feed/reaction';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { CONTROL_HEIGHT } from '../../ui/tokens.ts';

type EmojiPickerProps = {
  emojiCounts: ReactionCount[];
  onToggle: (emojiCount: ReactionCount) => void;
};

export function EmojiPicker({ emojiCounts, onToggle }: EmojiPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const handlePress = (emojiCount: ReactionCount): void => {
    setIsOpen(false);
    onToggle(emojiCount);
  };
  return (
    <>
      <IconButton
        icon={SmilePlus}
        color="muted"
        label="Add an emoji"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="React" onClose={() => setIsOpen(false)}>
          <Row gap="small" isWrapping>
            {emojiCounts.map((emojiCount) => (
              <Chip
                key={emojiCount.symbol}
                role="checkbox"
                label={`${emojiCount.symbol}  ${REACTION_LABELS[emojiCount.symbol]}`}
                accessibilityLabel={REACTION_LABELS[emojiCount.symbol]}
                isSelected={emojiCount.isGiven}
                onPress={() => handlePress(emojiCount)}
                style={styles.option}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: '40%', minHeight: CONTROL_HEIGHT },
});
