// The top of an album: where it sits, its cover with dates, count and people, and its description.

import type { Album, JourneyPhoto, Outline } from '@travel-memory/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Avatar } from '../../components/pictures/Avatar';
import { Cover } from '../../components/pictures/Cover';
import { formatDateRange } from '../../services/format';
import { useColors } from '../../theme';
import { CorrectionHints } from '../corrections';
import { Breadcrumb, listOf, summaryOf, Description } from '../layers';

type Props = { album: Album; outline: Outline; photos: JourneyPhoto[] };

const NAMED = 3;
/** The top bar of a small phone shows this much of a title, so the card need not repeat it. */
const SHORT_TITLE = 14;
const LARGE_TITLE = 30;

export function AlbumHeader({ album, outline, photos }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const scope = { kind: 'album', id: album.id } as const;
  const people = useMemo(() => {
    const ids = new Set([...album.editorIds, ...photos.map(({ uploaderId }) => uploaderId)]);
    ids.delete(album.ownerId);
    return [outline.trail.owner, ...outline.people.filter(({ id }) => ids.has(id))];
  }, [album, outline, photos]);
  const dates = formatDateRange(album);
  const headline = dates && album.title.length <= SHORT_TITLE ? dates : album.title;
  const named = people.slice(0, NAMED);
  const count = people.length - named.length;
  const names = named.map(({ displayName }) => displayName);

  return (
    <>
      <View style={styles.header}>
        <Breadcrumb scope={scope} outline={outline} />
        <View style={[styles.card, { backgroundColor: colors.stop }]}>
          <View style={styles.cover}>
            <Cover layer={album} style={StyleSheet.absoluteFill} />
          </View>
          <View style={styles.words}>
            <Text
              variant="titleMedium"
              style={headline.length > LARGE_TITLE ? styles.longTitle : styles.title}>
              {headline}
            </Text>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
              {headline === dates
                ? t('common.photos', { count: album.photoCount })
                : summaryOf(album)}
            </Text>
            <View style={styles.people}>
              {named.map((person) => (
                <Avatar key={person.id} person={person} size={26} ring style={styles.face} />
              ))}
              <Text variant="bodySmall" numberOfLines={2} style={styles.names}>
                {listOf(count > 0 ? [...names, t('album.others', { count })] : names)}
              </Text>
            </View>
          </View>
        </View>
        {!!album.description && (
          <View style={styles.description}>
            <Description text={album.description} />
          </View>
        )}
      </View>
      <CorrectionHints scope={scope} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16 },
  card: { flexDirection: 'row', borderRadius: 15, overflow: 'hidden' },
  cover: { width: '30%', maxWidth: 200 },
  words: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: 14 },
  title: { fontSize: 19, lineHeight: 24, letterSpacing: 0 },
  longTitle: { lineHeight: 20, letterSpacing: 0 },
  people: { flexDirection: 'row', alignItems: 'center', marginTop: 2 },
  face: { marginRight: -6 },
  names: { flex: 1, marginLeft: 14 },
  description: { maxWidth: 720, paddingTop: 10 },
});
