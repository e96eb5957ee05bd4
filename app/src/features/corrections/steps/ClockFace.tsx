// A clock face in our own sheet: the library's dialog has no name, and buttons too small for a thumb.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';

type Time = { hour: number; minute: number };
type Props = { title: string; from: Time; onPick: (time: Time) => void; onDismiss: () => void };

export function ClockFace({ title, from, onPick, onDismiss }: Props) {
  const { t } = useTranslation();
  const [time, setTime] = useState<Time>({ hour: from.hour, minute: from.minute });
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  const done = (
    <Button mode="contained" onPress={() => onPick(time)}>
      {t('common.done')}
    </Button>
  );
  return (
    <Sheet visible title={title} onDismiss={onDismiss} footer={done}>
      <View style={styles.centre}>
        <TimePicker
          locale="en"
          inputType="picker"
          use24HourClock
          hours={time.hour}
          minutes={time.minute}
          focused={hand}
          onFocusInput={setHand}
          onChange={({ hours, minutes, focused }) => {
            setTime({ hour: hours, minute: minutes });
            if (focused) setHand(focused);
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
