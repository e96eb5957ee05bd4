// The choice between timeline and map, and beside it the way to add photos.

import type { Scope } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { Toggle } from '../../components/controls/Toggle';
import { useColors } from '../../theme';
import { useAddPhotos } from '../filing';
import type { JourneyView } from './useLink';

type Props = {
  /** Stands between the two. */
  children?: ReactNode;
  scope: Scope;
  view: JourneyView;
  onView: (view: JourneyView) => void;
  adding: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ViewBar({ scope, view, onView, adding, style, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const addPhotos = useAddPhotos(scope);
  return (
    <View style={[styles.bar, style]}>
      <Toggle
        value={view}
        options={[
          { value: 'timeline', label: t('trail.timeline'), icon: 'timeline-clock-outline' },
          { value: 'map', label: t('trail.map'), icon: 'map-outline' },
        ]}
        onChange={onView}
        style={styles.toggle}
      />
      {children}
      {adding && (
        <IconButton
          icon="image-plus"
          size={22}
          label={t('trail.addPhotos')}
          containerColor={colors.primary}
          iconColor={colors.onPrimary}
          onPress={addPhotos}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 4,
  },
  toggle: { flex: 1 },
});
