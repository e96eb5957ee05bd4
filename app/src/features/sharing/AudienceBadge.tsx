// Who can see a trail, on its cover. For the owner it is also the way to change that.

import { hasCoEditors, HOUR, type Outline, type Trail } from '@travel-memory/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '../../components/controls/Tap';
import { t } from '../../i18n';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { joined } from '../../services/format';
import { TOUCH_SIZE } from '../../theme';
import { VisibilityBadge } from './VisibilityBadge';

type Props = { trail: Trail; outline?: Outline };

function inWords({ trail, outline }: Props) {
  const count = trail.allowedUserIds?.length ?? 0;
  const level = trail.visibility === 'custom' && count === 0 ? 'private' : trail.visibility;
  const coEdited = level === 'private' && outline && hasCoEditors(outline);
  return t(`sharing.audience.${coEdited ? 'coEditors' : level}`, { count });
}

export function AudienceBadge({ trail, outline }: Props) {
  const go = useGo();
  const { id, ownerId, visibility } = trail;
  // Later on one word is enough.
  const [isNew] = useState(() => Date.now() - Date.parse(trail.createdAt) < HOUR);
  if (useAccount().id !== ownerId) return <VisibilityBadge visibility={visibility} />;
  const words = isNew ? inWords({ trail, outline }) : undefined;
  return (
    <Tap
      label={joined(
        [t('sharing.badge', { level: t(`sharing.levels.${visibility}`) }), words],
        '. ',
      )}
      onPress={() => go.navigate('Visibility', { id })}
      style={styles.target}>
      <VisibilityBadge visibility={visibility} text={words} changeable />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center', borderRadius: 12 },
});
