import { formatDate } from '@brolga/core/calendar/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';
import { Tappable } from '../buttons/Tappable';
import { Sheet } from '../overlays/Sheet';
import { FieldFrame, useFieldStyles } from './FieldFrame';

// The pickers work in the device's zone, so a date travels as that day's local midnight.
const toLocal = date => (date ? DateTime.fromISO(date).toJSDate() : undefined);
const fromLocal = instant => DateTime.fromJSDate(instant).toISODate();

/** `value`, `min` and `max` are YYYY-MM-DD. */
export function DateField({ label, value, onChange, min, max, disabled, error, ...frame }) {
  const { t } = useTranslation('kit');
  const { isDark } = useTheme();
  const field = useFieldStyles();
  const [wheelDate, setWheelDate] = useState(null);
  const limits = { mode: 'date', minimumDate: toLocal(min), maximumDate: toLocal(max) };
  const shown = value ? formatDate(value) : t('chooseDate');

  function open() {
    const start = toLocal(value || max || min) ?? new Date();
    if (Platform.OS !== 'android') return setWheelDate(start);
    DateTimePickerAndroid.open({ ...limits, value: start, onValueChange: (_, date) => onChange(fromLocal(date)) });
  }

  function finish() {
    onChange(fromLocal(wheelDate));
    setWheelDate(null);
  }

  return (
    <FieldFrame label={label} error={error} {...frame}>
      <Tappable
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={open}
        style={[field.box, error && field.invalid, disabled && field.disabled]}
      >
        <Text variant="lead" weight="regular" tone={value ? 'text' : 'muted'} grow>
          {shown}
        </Text>
        <Icon name="calendar-blank-outline" tone="muted" />
      </Tappable>
      {wheelDate && (
        <Sheet title={label} onClose={() => setWheelDate(null)} footer={<Button title={t('done')} onPress={finish} />}>
          <DateTimePicker
            {...limits}
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            value={wheelDate}
            onValueChange={(_, date) => setWheelDate(date)}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
