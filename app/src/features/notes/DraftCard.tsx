// A note that has not been posted, where it will stand.

import { noteWordsSchema, type Outline } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useGo } from '../../navigation/routes';
import { toast } from '../../services/notices';
import { setDraft, type NoteDraft } from './drafts';
import { NoteCard } from './NoteCard';
import { usePost } from './post';

export function DraftCard({ draft, outline }: { draft: NoteDraft; outline: Outline }) {
  const { t } = useTranslation();
  const go = useGo();
  const post = usePost(outline);
  const { id, trailId } = draft;
  const edit = () => go.navigate('Note', { trailId, id });
  function discard() {
    void setDraft(id, undefined);
    toast(t('notes.discarded'), { label: t('notes.undo'), onPress: () => setDraft(id, draft) });
  }
  const menu = [{ label: t('notes.discard'), icon: 'delete-outline', onPress: discard }];
  return (
    <NoteCard note={draft} isDraft menu={menu}>
      <View style={styles.actions}>
        <Button onPress={edit}>{t('notes.continue')}</Button>
        <Button
          mode="contained"
          disabled={post.isPending || !noteWordsSchema.safeParse(draft).success}
          onPress={() => post.run(id)}>
          {t('notes.post')}
        </Button>
      </View>
    </NoteCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    marginTop: 8,
    paddingRight: 8,
  },
});
