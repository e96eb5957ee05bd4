// A trail's comment thread, newest first.

import type { FlashListRef } from '@shopify/flash-list';
import type { Comment } from '@travel-memory/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { confirm } from '../../services/notices';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/frame/Screen';
import { useComments, useDeleteComment } from '../../data/comments';
import { useOutline } from '../../data/outline';
import type { ScreenProps } from '../../navigation/routes';
import { hasStatus, useAccount } from '../../services/api';
import { CommentForm } from './CommentForm';
import { CommentRow } from './CommentRow';

export function CommentsScreen({ route }: ScreenProps<'Comments'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const me = useAccount();
  const trail = useOutline({ kind: 'trail', id }).data?.trail;
  const comments = useComments(id);
  const removal = useDeleteComment();
  const list = useRef<FlashListRef<Comment>>(null);
  const available = !hasStatus(comments.error, 404);

  async function remove(comment: Comment) {
    const confirmed = await confirm({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await removal.run(comment);
  }

  return (
    <Screen
      title={t('comments.title')}
      subtitle={available ? trail?.title : undefined}
      footer={
        available && (
          <CommentForm trailId={id} onPosted={() => list.current?.scrollToOffset({ offset: 0 })} />
        )
      }>
      <PagedList
        ref={list}
        query={comments}
        empty={
          <EmptyState
            icon="comment-outline"
            title={t('comments.empty')}
            hint={t('comments.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            onDelete={
              [item.authorId, trail?.ownerId].includes(me.id) ? () => remove(item) : undefined
            }
          />
        )}
      />
    </Screen>
  );
}
