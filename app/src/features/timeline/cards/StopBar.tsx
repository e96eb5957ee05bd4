// A stop's words and controls. Its pin leads to the map.

import type { StoryStop } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { PopupMenu } from '../../../components/controls/PopupMenu';
import { Tap } from '../../../components/controls/Tap';
import { t } from '../../../i18n';
import { useUnits } from '../../../services/units';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { stopLabel, stopWords } from '../labels';
import { useRowContext } from '../rowContext';
import type { RowOf } from '../rows';

function iconOf({ kind, placeHidden, centre }: StoryStop, plain: boolean) {
  if (kind !== 'stop') return kind === 'walk' ? 'walk' : 'train-car';
  if (placeHidden) return 'lock';
  if (!centre) return 'clock-outline';
  return plain ? 'map-marker-outline' : 'map-marker';
}

/** Smaller and paler than other icons, so that the photos lead. */
function Control({ icon, ...tap }: { icon: string; label: string; onPress: () => void }) {
  return (
    <Tap {...tap} style={styles.target}>
      <Icon source={icon} size={18} color={useColors().outline} />
    </Tap>
  );
}

export function StopBar({ row }: { row: RowOf<'stop'> }) {
  const colors = useColors();
  const { showOnMap, setOpen, menuOf, writerAt } = useRowContext();
  const { entry: stop, open } = row;
  const { title, plain, detail } = stopWords(row, useUnits());
  const named = { stop: stopLabel(stop) };
  const menu = menuOf(stop);
  const menuLabel = t('timeline.stopMenu', named);
  const write = writerAt(stop.last);
  const quiet = { color: colors.onSurfaceVariant };
  const icon = <Icon source={iconOf(stop, plain)} size={20} color={colors.primary} />;
  return (
    <View style={styles.bar}>
      {stop.centre ? (
        <Tap
          label={t('timeline.showStopOnMap', named)}
          onPress={() => showOnMap(stop)}
          style={styles.target}>
          {icon}
        </Tap>
      ) : (
        <View style={styles.target}>{icon}</View>
      )}
      <View style={styles.words}>
        <Text variant={plain ? 'bodyMedium' : 'titleMedium'} style={[styles.title, plain && quiet]}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="bodySmall" style={[styles.detail, quiet]}>
            {detail}
          </Text>
        )}
      </View>
      {open && (
        <Control
          icon="unfold-less-horizontal"
          label={t('timeline.showFewer')}
          onPress={() => setOpen(stop, false)}
        />
      )}
      {write && (
        <Control icon="pencil-outline" label={t('timeline.writeAtStop', named)} onPress={write} />
      )}
      {menu.length > 0 && (
        <PopupMenu
          label={menuLabel}
          items={menu}
          anchor={(show) => <Control icon="dots-horizontal" label={menuLabel} onPress={show} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, paddingVertical: 7, paddingRight: 4 },
  title: { lineHeight: 21, letterSpacing: 0 },
  detail: { letterSpacing: 0.1 },
});
