// The photos of a proposed album, from which some can be moved or left out.

import type { ProposalPhoto, ProposedAlbum } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { PhotoGrid } from './PhotoGrid';

type Props = {
  album: ProposedAlbum;
  onMove: (photos: ProposalPhoto[]) => void;
  onLeaveOut: (ids: string[]) => unknown;
  onDismiss: () => void;
};

export function PhotosSheet({ album, onMove, onLeaveOut, onDismiss }: Props) {
  const { t } = useTranslation();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = album.photos.filter(({ id }) => ids.has(id));
  const toggle = (id: string) =>
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });

  function leaveOut() {
    onLeaveOut(chosen.map(({ id }) => id));
    onDismiss();
  }

  const none = chosen.length === 0;
  // Splitting an album takes its photos from some moment on.
  const rest = album.photos.slice(
    Math.max(
      0,
      album.photos.findIndex(({ id }) => ids.has(id)),
    ),
  );
  const whole = chosen.length === rest.length;
  const footer = (
    <>
      <Button disabled={none} onPress={leaveOut}>
        {t('filing.edit.leaveOut')}
      </Button>
      <Button mode="contained" disabled={none} onPress={() => onMove(chosen)}>
        {t('filing.edit.move')}
      </Button>
    </>
  );
  return (
    <Sheet visible tall title={album.title} onDismiss={onDismiss} footer={footer}>
      <View style={styles.bar}>
        <Text aria-live="polite" variant="bodyMedium" style={styles.count}>
          {none ? t('filing.edit.selectHint') : t('filing.edit.selected', { count: chosen.length })}
        </Text>
        <Button compact onPress={() => setIds(new Set(whole ? [] : rest.map(({ id }) => id)))}>
          {t(`filing.edit.select${whole ? 'None' : none ? 'All' : 'Rest'}`)}
        </Button>
      </View>
      <PhotoGrid
        photos={album.photos}
        role="checkbox"
        checked={(id) => ids.has(id)}
        onPress={toggle}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 8 },
  count: { flex: 1 },
});
