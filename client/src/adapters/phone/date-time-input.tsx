import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from '../../data/ports/ports.ts';
import { Button } from '../../ui/button.tsx';
import { formatFullDate, formatTime } from '../../ui/date-format.ts';
import { fromDeviceTime, getDeviceDate, getDeviceTime } from '../../ui/device-time.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { Dialog } from '../../ui/dialogs/dialog.tsx';
import { PickerButton } from '../../ui/form/picker-button.tsx';
import { useAppTheme } from '../../ui/theme.ts';

interface IosPickerProps extends Pick<DateTimeInputProps, 'mode' | 'label'> {
  initialValue: Date;
  onClose: (value: Date | null) => void;
}

function IosPickerDialog({ mode, label, initialValue, onClose }: IosPickerProps): ReactNode {
  const theme = useAppTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog
      title={label}
      onDismiss={() => onClose(null)}
      footer={<Button label="Done" variant="primary" onPress={() => onClose(value)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    </Dialog>
  );
}

function toPickerValue({ mode, value }: Pick<DateTimeInputProps, 'mode' | 'value'>): Date {
  // Noon, and a date without a daylight-saving change, exist in every zone.
  if (mode === 'time') return new Date(fromDeviceTime('2001-01-15', value ?? '09:00'));
  return value ? new Date(fromDeviceTime(value, '12:00')) : new Date();
}

export function PhoneDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  function handlePick(date: Date | null): void {
    const readValue = mode === 'date' ? getDeviceDate : getDeviceTime;
    if (date) onChange(readValue(date.toISOString()));
  }

  function openPicker(): void {
    const initialValue = toPickerValue({ mode, value });
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialValue,
        onValueChange: (_event, date) => handlePick(date),
      });
      return;
    }
    void openDialog<Date>((close) => (
      <IosPickerDialog mode={mode} label={label} initialValue={initialValue} onClose={close} />
    )).then(handlePick);
  }

  const formatValue = mode === 'date' ? formatFullDate : formatTime;
  return (
    <PickerButton
      label={label}
      text={value && formatValue(value)}
      placeholder={mode === 'date' ? 'Date' : 'Time'}
      onPress={openPicker}
    />
  );
}
