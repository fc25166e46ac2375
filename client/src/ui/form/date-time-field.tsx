import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../clock.ts';
import { fromDeviceTime, getDeviceDate, getDeviceTime } from '../device-time.ts';
import { useFontScale } from '../layout.ts';
import { Row } from '../stack.tsx';
import { InputBox } from '../text-input.tsx';
import { FieldFrame, type FieldProps, useField } from './field-frame.tsx';
import { FormDateTimeInput } from './form-date-time-input.tsx';
import { ClearButton } from './picker-button.tsx';

const DEFAULT_TIME = '09:00';

interface DateTimeFieldProps<V> extends FieldProps<V> {
  isClearable?: boolean;
  onChange?: (value: string | null) => void;
}

function PlatformPickerField<V>({
  form,
  name,
  label,
  hint,
  isClearable,
  mode,
  onChange,
}: DateTimeFieldProps<V> & { mode: 'date' | 'time' }): ReactNode {
  const { value, setValue, error } = useField<string>(form, name);

  function changeValue(nextValue: string | null): void {
    setValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox hasError={error !== undefined}>
        <FormDateTimeInput
          form={form}
          name={name}
          mode={mode}
          label={label}
          value={value}
          onChange={changeValue}
        />
        {isClearable && value !== null && (
          <ClearButton label={label} onPress={() => changeValue(null)} />
        )}
      </InputBox>
    </FieldFrame>
  );
}

export function DateField<V>(props: DateTimeFieldProps<V>): ReactNode {
  return <PlatformPickerField {...props} mode="date" />;
}

export function TimeField<V>(props: DateTimeFieldProps<V>): ReactNode {
  return <PlatformPickerField {...props} mode="time" />;
}

interface InstantParts {
  instant: string | null;
  date: string | null;
  time: string | null;
}

function splitInstant(instant: string | null): InstantParts {
  return {
    instant,
    date: instant && getDeviceDate(instant),
    time: instant && getDeviceTime(instant),
  };
}

/** Picks a date and a time in the device's zone, and stores an instant. */
export function InstantField<V>({
  form,
  name,
  label,
  hint,
  isClearable,
  onChange,
}: DateTimeFieldProps<V>): ReactNode {
  const today = useToday();
  const fontScale = useFontScale();
  const { value, setValue, error } = useField<string>(form, name);
  const hasClearButton = isClearable && value !== null;
  // The parts are kept separately, so that retyping one does not erase the other.
  const [enteredParts, setEnteredParts] = useState(() => splitInstant(value));
  const { date, time } = enteredParts.instant === value ? enteredParts : splitInstant(value);

  function setParts(nextDate: string | null, nextTime: string | null): void {
    const instant = nextDate && fromDeviceTime(nextDate, nextTime ?? DEFAULT_TIME);
    setEnteredParts({ instant, date: nextDate, time: nextTime });
    setValue(instant);
    onChange?.(instant);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row style={{ flexWrap: 'wrap' }}>
        <View style={{ flexGrow: 3, flexBasis: 156 * fontScale }}>
          <InputBox hasError={error !== undefined}>
            <FormDateTimeInput
              form={form}
              name={name}
              mode="date"
              label={`${label} date`}
              value={date}
              onChange={(nextDate) => setParts(nextDate, time ?? DEFAULT_TIME)}
            />
          </InputBox>
        </View>
        <Row gap={0} style={{ flexGrow: 2, flexBasis: (hasClearButton ? 176 : 132) * fontScale }}>
          <View style={{ flex: 1 }}>
            <InputBox hasError={error !== undefined}>
              <FormDateTimeInput
                form={form}
                name={name}
                mode="time"
                label={`${label} time`}
                value={time}
                onChange={(nextTime) => setParts(date ?? today, nextTime)}
              />
            </InputBox>
          </View>
          {hasClearButton && <ClearButton label={label} onPress={() => setParts(null, null)} />}
        </Row>
      </Row>
    </FieldFrame>
  );
}
