import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { locales, type Wording } from '@reforco/contract';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import type { DatePickerProps } from '@/shared/adapters';
import { Sheet } from '@/shared/components/layout';
import { Button, Touchable } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';

const formats = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const done: Wording = { en: 'Done', pt: 'Concluído' };

/**
 * The system pickers deal in instants. A day is taken at noon, and a time on a day when no clocks
 * change, so that the phone's own zone never alters either.
 */
function asInstant({ mode, value, min }: DatePickerProps): Date {
  const day = value || min || DateTime.now().toISODate();
  const wallTime = mode === 'date' ? `${day}T12:00` : `2025-01-15T${value || '20:00'}`;
  return DateTime.fromISO(wallTime).toJSDate();
}

function boundsOf({ mode, min, max }: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  if (mode === 'time') return {};
  return {
    minimumDate: min ? DateTime.fromISO(min).toJSDate() : undefined,
    maximumDate: max ? DateTime.fromISO(max).endOf('day').toJSDate() : undefined,
  };
}

/** Android's own dialog, or on iOS the wheel in a sheet. */
export function SystemDatePicker(props: DatePickerProps): ReactElement {
  const { mode, label, value, onChange, children } = props;
  const language = useLanguage();
  const [wheel, setWheel] = useState({ open: false, at: asInstant(props) });
  const pick = (instant: Date): void =>
    onChange(DateTime.fromJSDate(instant).toFormat(formats[mode]));
  const closeWheel = (): void => setWheel({ ...wheel, open: false });

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setWheel({ open: true, at: asInstant(props) });
    DateTimePickerAndroid.open({
      mode,
      value: asInstant(props),
      is24Hour: true,
      onValueChange: (_, instant) => pick(instant),
      ...boundsOf(props),
    });
  }

  function takeWheel(): void {
    pick(wheel.at);
    closeWheel();
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${value}`} onPress={open}>
        <View className="pointer-events-none">{children}</View>
      </Touchable>
      <Sheet
        visible={wheel.open}
        title={label}
        onClose={closeWheel}
        footer={<Button label={done[language]} size="large" onPress={takeWheel} />}
      >
        <View className="items-center">
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="dark"
            locale={locales[language]}
            value={wheel.at}
            onValueChange={(_, at) => setWheel((shown) => ({ ...shown, at }))}
            {...boundsOf(props)}
          />
        </View>
      </Sheet>
    </>
  );
}
