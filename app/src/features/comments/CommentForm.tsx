// Writes a comment. The text is kept until it has been posted, and a retry never posts it twice.

import { limits } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/forms/Composer';
import { useDraft } from '../../components/forms/useDraft';
import { usePostComment } from '../../data/comments';

type Props = { trailId: string; onPosted: () => void };

export function CommentForm({ trailId, onPosted }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  useDraft(`comment:${trailId}`, typed || undefined, setTyped);
  const attempt = useRef<{ text: string; clientId: string }>(undefined);

  const post = usePostComment(trailId, (posted) => {
    attempt.current = undefined;
    setTyped((now) => (now.trim() === posted ? '' : now));
    onPosted();
  });

  function send(text: string) {
    if (attempt.current?.text !== text) attempt.current = { text, clientId: randomUUID() };
    return post.run(attempt.current);
  }

  return (
    <Composer
      label={t('comments.field')}
      value={typed}
      limit={limits.commentMax}
      busy={post.isPending}
      onChange={setTyped}
      onSend={send}
    />
  );
}
