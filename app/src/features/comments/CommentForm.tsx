// Writes a comment. The text is kept until it has been posted, and a retry never posts it twice.

import { limits } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/forms/Composer';
import { useDraft } from '../../components/forms/useDraft';
import { commentDraft, usePostComment } from '../../data/comments';

type Props = { trailId: string; onPosted: () => void };

export function CommentForm({ trailId, onPosted }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  useDraft(commentDraft(trailId), typed || undefined, setTyped);

  const post = usePostComment(trailId, (posted) => {
    setTyped((now) => (now.trim() === posted ? '' : now));
    onPosted();
  });

  return (
    <Composer
      label={t('comments.field')}
      value={typed}
      limit={limits.commentMax}
      busy={post.isPending}
      onChange={setTyped}
      onSend={(text) => post.run({ text })}
    />
  );
}
