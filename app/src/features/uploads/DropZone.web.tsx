// Takes photos and folders that are dropped anywhere on the page while its screen is in front.

import { useIsFocused } from '@react-navigation/native';
import { fromEvent, type FileWithPath } from 'file-selector';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Portal, Text } from 'react-native-paper';
import { toast } from '../../services/notices';
import { useColors } from '../../theme';
import type { Props } from './DropZone';
import { pickedFiles } from './pick/browserFile';
import { takePicked } from './usePhotoPicker';

export const canDrop = matchMedia('(pointer: fine)').matches;

export function DropZone({ destination, onDrop, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const open = useIsFocused() && !!destination;
  // Entering a child comes before leaving its parent, so the drag is over the page while this is above 0.
  const [depth, setDepth] = useState(0);
  // Listing a large folder takes seconds.
  const [listing, setListing] = useState(false);

  const handle = useEffectEvent(async (event: DragEvent) => {
    if (!destination || !event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'dragenter') setDepth((now) => now + 1);
    if (event.type === 'dragleave') setDepth((now) => Math.max(0, now - 1));
    if (event.type !== 'drop') return;
    setDepth(0);
    setListing(true);
    const found = await fromEvent(event).catch(() => toast(t('uploads.pickerFailed')));
    const taken = found
      ? await takePicked(await pickedFiles(found as FileWithPath[]), destination)
      : 0;
    setListing(false);
    if (taken > 0) onDrop?.();
  });

  useEffect(() => {
    if (!open) return;
    const closed = new AbortController();
    for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => void handle(event), { signal: closed.signal });
    }
    return () => closed.abort();
  }, [open]);

  return (
    <>
      {children}
      {open && (depth > 0 || listing) && (
        <Portal>
          <View style={[styles.veil, { backgroundColor: colors.backdrop }]}>
            <View
              style={[
                styles.target,
                { borderColor: colors.primary, backgroundColor: colors.stop },
              ]}>
              <Icon
                source={listing ? 'folder-search-outline' : 'image-plus'}
                size={48}
                color={colors.primary}
              />
              <Text variant="titleLarge" style={styles.words}>
                {t(listing ? 'uploads.listing' : 'uploads.drop')}
              </Text>
            </View>
          </View>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  veil: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  words: { textAlign: 'center' },
  target: {
    alignItems: 'center',
    gap: 12,
    margin: 16,
    paddingVertical: 48,
    paddingHorizontal: 32,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: 24,
  },
});
