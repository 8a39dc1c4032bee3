import { commentTextSchema, MAX_COMMENT_LENGTH } from '@coached/domain/feed/reaction';
import { countCodePoints } from '@coached/domain/text';
import { toTimestamp } from '@coached/domain/zonedTime';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAccount } from '../../account/account.ts';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import { bindTextField, useForm } from '../../forms/useForm.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useProfile } from '../profile/profileState.ts';
import { useRequireEntitlement } from '../subscription/useRequireEntitlement.ts';
import { addCommentWrite } from './reactionWrites.ts';

/** The id belongs to the draft, so a double tap on Post saves one comment. */
const draftSchema = z.object({ id: z.uuid(), text: commentTextSchema });

type CommentFormProps = { logId: string; onPost: () => void };

export function CommentForm({ logId, onPost }: CommentFormProps): ReactElement {
  const account = useAccount();
  const { userId, platform } = account;
  const { displayName } = useProfile();
  const requireEntitlement = useRequireEntitlement();
  const form = useForm({
    initialValues: { id: platform.createUuid(), text: '' },
    schema: draftSchema,
    onSubmit: (draft) => requireEntitlement(() => postComment(draft), 'post your comment'),
  });

  function postComment(draft: z.infer<typeof draftSchema>): void {
    const author = { userId, displayName, avatarUrl: null };
    const createdAt = toTimestamp(platform.clock.getNowMs());
    enqueueWrite(account, addCommentWrite, { logId, comment: { ...draft, author, createdAt } });
    form.setValue('id', platform.createUuid());
    form.setValue('text', '');
    onPost();
  }

  const textLength = countCodePoints(form.values.text.trim());
  const isTooLong = textLength > MAX_COMMENT_LENGTH;
  const error = commentTextSchema.safeParse(form.values.text).error?.issues[0]?.message;
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Column isFlexible>
        <TextField
          {...bindTextField(form, 'text')}
          label="Comment"
          isLabelHidden
          placeholder="Add a comment"
          multiline
          error={textLength > 0 ? error : undefined}
        />
      </Column>
      <Column gap="small">
        <Button
          variant="filled"
          label="Post"
          isDisabled={error !== undefined}
          onPress={form.submit}
        />
        <AppText variant="caption" color={isTooLong ? 'danger' : 'muted'} isCentered>
          {`${textLength}/${MAX_COMMENT_LENGTH}`}
        </AppText>
        <DiscardGuard isDirty={textLength > 0} />
      </Column>
    </Row>
  );
}
