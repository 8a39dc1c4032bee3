import { NetworkError } from '@coached/api/errors';
import type { Post, PostComment } from '@coached/domain/feed/post';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListContent, ScrollContent } from '../../ui/scrolling.tsx';
import { CommentForm } from './CommentForm.tsx';
import { CommentRow } from './CommentRow.tsx';
import { FailedComments } from './FailedComments.tsx';
import { useComments, usePost } from './feedQueries.ts';
import { PostCard } from './PostCard.tsx';

type CommentListStatusProps = { query: UseInfiniteQueryResult; isEmpty: boolean };

function CommentListStatus({ query, isEmpty }: CommentListStatusProps): ReactElement | null {
  if (query.data === undefined) {
    return query.error instanceof NetworkError ? (
      <AppText variant="secondary" isCentered>
        Earlier comments load when you’re back online.
      </AppText>
    ) : (
      <QueryPlaceholder query={query} />
    );
  }
  if (query.hasNextPage) {
    return (
      <Button
        variant="text"
        label="Show earlier comments"
        isBusy={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    );
  }
  return isEmpty ? (
    <AppText variant="secondary" isCentered>
      No comments yet. Be the first.
    </AppText>
  ) : null;
}

function PostWithComments({ post }: { post: Post }): ReactElement {
  const { logId } = post;
  const { comments, query } = useComments(logId);
  const { closeScreen } = useNavigation();
  const refresh = usePullToRefresh();
  const listRef = useRef<FlatList<PostComment>>(null);
  const hasNewCommentRef = useRef(false);

  const scrollToNewComment = (_contentWidth: number, contentHeight: number): void => {
    if (hasNewCommentRef.current) {
      hasNewCommentRef.current = false;
      listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
    }
  };

  return (
    <StackScreen
      title="Comments"
      footer={<CommentForm logId={logId} onPost={() => (hasNewCommentRef.current = true)} />}
    >
      <ListContent
        ref={listRef}
        data={comments}
        refresh={refresh}
        keyExtractor={({ id }) => id}
        onContentSizeChange={scrollToNewComment}
        ListHeaderComponent={
          <Column>
            <OfflineBanner
              message="You’re offline. Your comments will send later."
              error={query.error}
            />
            <PostCard post={post} onHide={closeScreen} />
            <CommentListStatus query={query} isEmpty={comments.length === 0} />
          </Column>
        }
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            onBlock={item.author.userId === post.author.userId ? closeScreen : undefined}
          />
        )}
        ListFooterComponent={<FailedComments logId={logId} />}
      />
    </StackScreen>
  );
}

export function PostScreen({ logId }: { logId: string }): ReactElement {
  const { post, query } = usePost(logId);
  if (post) {
    return <PostWithComments post={post} />;
  }
  return (
    <StackScreen title="Comments">
      <ScrollContent>
        <QueryPlaceholder query={query} />
        <FailedComments logId={logId} />
      </ScrollContent>
    </StackScreen>
  );
}
