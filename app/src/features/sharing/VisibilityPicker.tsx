// Chooses who can see a trail: one of the four levels, and the people for the custom one.

import { visibilities } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { useColors } from '../../theme';
import { TrailReview } from '../homes';
import { CustomList } from './CustomList';
import { levelIcons, type Audience } from './levels';

type Props = {
  value: Audience;
  onChange: (value: Audience) => void;
  /** The trail, if it is saved already. Public is chosen only once its owner has checked its map. */
  trailId?: string;
};

export function VisibilityPicker({ value, onChange, trailId }: Props) {
  const [reviewing, setReviewing] = useState(false);
  const { t } = useTranslation();
  const colors = useColors();

  function choose(visibility: Audience['visibility']) {
    if (trailId && visibility === 'public' && value.visibility !== 'public') setReviewing(true);
    else onChange({ ...value, visibility });
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('sharing.whoCanSee')}>
        {visibilities.map((visibility) => (
          <ChoiceRow
            radio
            key={visibility}
            icon={levelIcons[visibility]}
            label={t(`sharing.levels.${visibility}`)}
            hint={t(`sharing.levelHints.${visibility}`)}
            checked={visibility === (reviewing ? 'public' : value.visibility)}
            onPress={() => choose(visibility)}
          />
        ))}
      </View>
      {value.visibility === 'custom' && (
        <CustomList
          userIds={value.allowedUserIds}
          onChange={(allowedUserIds) => onChange({ ...value, allowedUserIds })}
        />
      )}
      <View style={styles.note}>
        <Icon source="map-marker-outline" size={22} color={colors.onSurfaceVariant} />
        <Text variant="bodySmall" style={[styles.noteText, { color: colors.onSurfaceVariant }]}>
          {t('sharing.placesAreSeen')}
        </Text>
      </View>
      {trailId && reviewing && (
        <TrailReview
          trailId={trailId}
          confirmLabel={t('homes.review.choosePublic')}
          onConfirm={() => {
            setReviewing(false);
            onChange({ ...value, visibility: 'public' });
          }}
          onDismiss={() => setReviewing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 14 },
  noteText: { flex: 1 },
});
