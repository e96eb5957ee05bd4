// A note in the timeline, in full. A draft is grey, and one tap posts it.

import type { Person } from '@travel-memory/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { PopupMenu, type MenuItem } from '../../components/controls/PopupMenu';
import { Tap } from '../../components/controls/Tap';
import { Avatar } from '../../components/pictures/Avatar';
import { formatTime, joined } from '../../services/format';
import { ownDirection, TOUCH_SIZE, useColors } from '../../theme';
import { CARD_MARGIN, CARD_RADIUS } from '../timeline';
import type { NoteDraft } from './drafts';
import { reading } from './reading';

type Props = PropsWithChildren<{
  note: Pick<NoteDraft, 'title' | 'text' | 'utcOffsetMinutes'> & { takenAt: number | string };
  /** Left out where only one person has added to the trail. */
  author?: Person;
  isDraft?: boolean;
  menu: MenuItem[];
}>;

const paragraphsOf = (text: string) => text.trim().split(/\n\s*\n/);

export function NoteCard({ note, author, isDraft, menu, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const time = formatTime(note.takenAt, note.utcOffsetMinutes);
  const menuLabel = t('notes.options', { name: note.title || time });
  return (
    <View
      role="article"
      style={[styles.card, isDraft && [styles.draft, { backgroundColor: colors.draft }]]}>
      <View style={styles.byline}>
        {author ? (
          <Avatar person={author} size={22} />
        ) : (
          <View style={[styles.rule, { backgroundColor: colors.tertiary }]} />
        )}
        <Text variant="labelLarge" style={[styles.fill, { color: colors.onSurfaceVariant }]}>
          {joined([isDraft && t('notes.draft'), author?.displayName, time])}
        </Text>
        {menu.length > 0 && (
          <PopupMenu
            label={menuLabel}
            items={menu}
            anchor={(show) => (
              <Tap label={menuLabel} onPress={show} style={styles.control}>
                <Icon source="dots-horizontal" size={18} color={colors.outline} />
              </Tap>
            )}
          />
        )}
      </View>
      <View style={styles.words}>
        {!!note.title && (
          <Text role="heading" aria-level={3} style={[reading.title, ownDirection]}>
            {note.title}
          </Text>
        )}
        {paragraphsOf(note.text).map((paragraph, index) => (
          <Text key={index} selectable style={[reading.text, ownDirection]}>
            {paragraph}
          </Text>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, paddingLeft: 4, paddingBottom: 14 },
  draft: { marginVertical: 8, paddingLeft: 14, paddingBottom: 8, borderRadius: CARD_RADIUS },
  byline: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  rule: { width: 22, height: 2, borderRadius: 1 },
  fill: { flex: 1 },
  control: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { gap: 10, paddingRight: 8 },
});
