import type { PostComment } from '@coached/domain/feed/post';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Avatar } from '../../ui/Avatar.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ModerationMenu } from '../moderation/ModerationMenu.tsx';
import { deleteCommentWrite } from './reactionWrites.ts';
import { TimeAgo } from './TimeAgo.tsx';

function DeleteCommentButton({ commentId }: { commentId: string }): ReactElement {
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="muted"
        label="Delete your comment"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this comment?"
          message="It will be gone for everyone."
          confirmLabel="Delete comment"
          isDestructive
          onConfirm={() => enqueueWrite(account, deleteCommentWrite, { commentId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

type CommentRowProps = { comment: PostComment; onBlock?: () => void };

export function CommentRow({ comment, onBlock }: CommentRowProps): ReactElement {
  const { id, author, text, createdAt } = comment;
  const isOwnComment = author.userId === useAccount().userId;
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Avatar name={author.displayName} avatarUrl={author.avatarUrl} size={36} />
      <Column gap="none" isFlexible accessible>
        <Row gap="none" isWrapping style={{ columnGap: SPACING.small }}>
          <AppText variant="label">{author.displayName}</AppText>
          <TimeAgo timestamp={createdAt} />
        </Row>
        <AppText>{text}</AppText>
      </Column>
      {isOwnComment ? (
        <DeleteCommentButton commentId={id} />
      ) : (
        <ModerationMenu targetType="comment" targetId={id} author={author} onBlock={onBlock} />
      )}
    </Row>
  );
}
