// The calendar and the clock face. They are large, so they load only when asked for.

import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';
import { ClockFace } from './ClockFace';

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
  const label = t(`corrections.setTime.${field}`);
  if (field === 'time') {
    return (
      <ClockFace
        title={label}
        from={reading}
        onPick={(time) => onPick(reading.set(time).toFormat('HH:mm'))}
        onDismiss={onDismiss}
      />
    );
  }
  // The calendar works in the device's own zone, so only the day's name crosses over.
  return (
    <DatePickerModal
      visible
      locale="en"
      label={label}
      onDismiss={onDismiss}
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
