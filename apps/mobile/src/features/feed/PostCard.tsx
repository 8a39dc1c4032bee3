import { DAY_MS } from '@coached/domain/duration';
import { listPostResults } from '@coached/domain/feed/listPostResults';
import type { Post } from '@coached/domain/feed/post';
import { formatLocalDate } from '@coached/domain/localDate';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/account.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ModerationMenu } from '../moderation/ModerationMenu.tsx';
import { useProfile } from '../profile/profileState.ts';
import { ReactionBar } from './ReactionBar.tsx';
import { TimeAgo } from './TimeAgo.tsx';

function PostResults({ post }: { post: Post }): ReactElement {
  const [mainResult, ...details] = listPostResults(post, useProfile().distanceUnit);
  const isBackdated = Date.parse(post.createdAt) - Date.parse(post.startedAt) > DAY_MS;
  if (isBackdated) {
    details.push(`on ${formatLocalDate(post.localDate, 'MMM D')}`);
  }
  return (
    <Column gap="tiny" accessible>
      <AppText>{post.title}</AppText>
      <Row gap="none" isWrapping style={styles.results}>
        <AppText variant="screenTitle">{mainResult}</AppText>
        <AppText variant="secondary">{details.join(' · ')}</AppText>
      </Row>
      {(post.hasRecord || post.isAdapted) && (
        <Row gap="small" isWrapping>
          {post.hasRecord && <Badge icon={Trophy} color="record" label="Personal record" />}
          {post.isAdapted && <Badge label="Adapted" />}
        </Row>
      )}
    </Column>
  );
}

type PostCardProps = {
  post: Post;
  hasCommentButton?: boolean;
  /** Called when a report or a block hides the post. */
  onHide?: () => void;
};

export const PostCard = memo(function PostCard({
  post,
  hasCommentButton = false,
  onHide,
}: PostCardProps): ReactElement {
  const { author } = post;
  const isOwnPost = author.userId === useAccount().userId;
  return (
    <Card>
      <Row>
        <Avatar name={author.displayName} avatarUrl={author.avatarUrl} />
        <Column gap="none" isFlexible accessible>
          <AppText variant="strong" numberOfLines={2}>
            {author.displayName}
          </AppText>
          <TimeAgo timestamp={post.createdAt} />
        </Column>
        {!isOwnPost && (
          <ModerationMenu
            targetType="post"
            targetId={post.logId}
            author={author}
            onReport={onHide}
            onBlock={onHide}
          />
        )}
      </Row>
      <PostResults post={post} />
      <ReactionBar post={post} hasCommentButton={hasCommentButton} />
    </Card>
  );
});

const styles = StyleSheet.create({
  results: { alignItems: 'baseline', columnGap: SPACING.medium },
});
