// The calendar and the clock face. They are large, so they load only when asked for.

import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

type Props = {
  field: 'date' | 'time';
  /** A clock reading. */
  from: number;
  onPick: (text: string) => void;
  onDismiss: () => void;
};

registerTranslation('en', en);

export default function Pickers({ field, from, onPick, onDismiss }: Props) {
  const { t } = useTranslation();
  const reading = DateTime.fromMillis(from, { zone: 'utc' });
  const shared = {
    visible: true,
    locale: 'en',
    label: t(`corrections.setTime.${field}`),
    onDismiss,
  };
  if (field === 'time') {
    return (
      <TimePickerModal
        {...shared}
        use24HourClock
        hours={reading.hour}
        minutes={reading.minute}
        keyboardIcon="keyboard-outline"
        clockIcon="clock-outline"
        cancelLabel={t('common.cancel')}
        confirmLabel={t('common.done')}
        onConfirm={({ hours, minutes }) =>
          onPick(reading.set({ hour: hours, minute: minutes }).toFormat('HH:mm'))
        }
      />
    );
  }
  // The calendar works in the device's own zone, so only the day's name crosses over.
  return (
    <DatePickerModal
      {...shared}
      mode="single"
      allowEditing={false}
      startWeekOnMonday
      saveLabel={t('common.done')}
      date={new Date(reading.year, reading.month - 1, reading.day, 12)}
      onConfirm={({ date }) =>
        date ? onPick(DateTime.fromJSDate(date).toISODate() ?? '') : onDismiss()
      }
    />
  );
}
