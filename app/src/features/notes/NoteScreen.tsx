// Writes or rewords a note. Each keystroke is kept as a draft, so leaving the screen loses nothing.

import { MINUTE, noteWordsSchema, parseClock, shownClock } from '@travel-memory/core';
import type { Outline } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/frame/Screen';
import { NotAvailable, QueryState } from '../../components/states/QueryState';
import { useNotes } from '../../data/notes';
import { useOutline } from '../../data/outline';
import { useGo, type Routes, type ScreenProps } from '../../navigation/routes';
import { isOnline, useAccount } from '../../services/api';
import { formatDateTime } from '../../services/format';
import { toast } from '../../services/notices';
import { ownDirection, TOUCH_SIZE, useColors } from '../../theme';
import { TimeSheet } from '../corrections';
import { draftOf, setDraft, useNoteDrafts, type NoteDraft } from './drafts';
import { usePost } from './post';
import { reading } from './reading';

function blankDraft({ at, offset, ...where }: Routes['Note']): NoteDraft | undefined {
  const time = { takenAt: Number(at), utcOffsetMinutes: Number(offset) };
  if (!Object.values(time).every(Number.isInteger)) return undefined;
  return { ...where, ...time, clientId: where.id, title: '', text: '' };
}

/** `start` is what there is before anything is typed. */
function Editor({ start, outline }: { start: NoteDraft; outline: Outline }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fonts } = useTheme();
  const go = useGo();
  const post = usePost(outline);
  const kept = useNoteDrafts((drafts) => drafts[start.id]);
  const [time, setTime] = useState<Pick<NoteDraft, 'takenAt'>>();
  const [timing, setTiming] = useState(false);
  const draft = kept ?? { ...start, ...time };
  const isNew = draft.revision === undefined;
  const issue = noteWordsSchema.safeParse(draft).error?.issues.at(-1);
  const tooLong = issue && draft.text.trim() !== '';

  function change(changes: Partial<NoteDraft>) {
    const next = { ...draft, ...changes };
    const untouched = isNew
      ? !next.title && !next.text
      : next.title === start.title && next.text === start.text;
    void setDraft(start.id, untouched ? undefined : next);
  }

  async function finish() {
    if (kept && !isOnline()) toast(t('notes.waits'));
    else if (!(await post.run(start.id))) return;
    if (go.isFocused()) go.goBack();
  }

  const ink = [fonts.bodyLarge, ownDirection, styles.input, { color: colors.onSurface }];
  const field = (name: 'title' | 'text') => ({
    'aria-label': t(`notes.${name}`),
    placeholder: t(`notes.${name}Hint`),
    placeholderTextColor: colors.onSurfaceVariant,
    value: draft[name],
    onChangeText: (typed: string) => change({ [name]: typed }),
  });
  const when = formatDateTime(draft.takenAt, draft.utcOffsetMinutes);
  return (
    <Screen
      title={t(isNew ? 'notes.new' : 'notes.edit')}
      subtitle={outline.trail.title}
      loading={post.isPending}
      actions={
        <Button
          mode="contained"
          disabled={!!issue || post.isPending}
          onPress={finish}
          style={styles.post}>
          {t(isNew ? 'notes.post' : 'common.save')}
        </Button>
      }>
      <View style={styles.facts}>
        {isNew ? (
          <Button
            compact
            icon="clock-outline"
            accessibilityLabel={t('notes.changeTimeOf', { when })}
            onPress={() => setTiming(true)}>
            {when}
          </Button>
        ) : (
          <Text variant="labelLarge" style={[styles.when, { color: colors.onSurfaceVariant }]}>
            {when}
          </Text>
        )}
        {kept && (
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {t('notes.draftKept')}
          </Text>
        )}
      </View>
      {tooLong && (
        <Text role="alert" variant="bodyMedium" style={[styles.input, { color: colors.error }]}>
          {`${t(issue.path[0] === 'title' ? 'notes.title' : 'notes.text')}: ${issue.message}`}
        </Text>
      )}
      <TextInput {...field('title')} style={[ink, reading.title, styles.title]} />
      <TextInput {...field('text')} multiline autoFocus style={[ink, reading.text, styles.text]} />
      {timing && (
        <TimeSheet
          clock={shownClock(draft)}
          onClose={() => setTiming(false)}
          onSave={(localTime) => {
            const clock = parseClock(localTime) ?? shownClock(draft);
            const chosen = { takenAt: clock - draft.utcOffsetMinutes * MINUTE };
            setTime(chosen);
            change(chosen);
            setTiming(false);
          }}
        />
      )}
    </Screen>
  );
}

export function NoteScreen({ route: { params } }: ScreenProps<'Note'>) {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const outline = useOutline({ kind: 'trail', id: params.trailId });
  const notes = useNotes(params.trailId);
  const note = notes.data?.find(({ id, authorId }) => id === params.id && authorId === userId);
  // A note that is deleted elsewhere leaves its draft, which can be posted anew.
  const kept = useNoteDrafts((drafts) => drafts[params.id]);
  const start = note ? draftOf(note) : (blankDraft(params) ?? (kept && { ...kept, text: '' }));
  if (start && outline.data) return <Editor start={start} outline={outline.data} />;
  return (
    <Screen title={t('notes.edit')}>
      <QueryState<unknown> query={outline.data ? notes : outline}>
        {() => <NotAvailable />}
      </QueryState>
    </Screen>
  );
}

/** The caret shows where the focus is, and a browser's ring would frame the whole page. */
const ringless = { outlineStyle: 'none' } as object;

const styles = StyleSheet.create({
  post: { marginRight: 8 },
  facts: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 12,
    paddingRight: 20,
    paddingTop: 4,
  },
  when: { paddingLeft: 8 },
  input: { ...ringless, paddingHorizontal: 20 },
  title: { minHeight: TOUCH_SIZE + 4 },
  text: { flex: 1, paddingTop: 4, paddingBottom: 16, textAlignVertical: 'top' },
});
