import { addDays, type DateRange, getCalendarPeriod } from '@crm/domain/rules/calendar-date';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { IconButton } from '../../ui/button.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatDateParts } from '../../ui/date-format.ts';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { toOptions } from '../../ui/options.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { InputBox } from '../../ui/text-input.tsx';
import { Text } from '../../ui/text.tsx';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 } as const;

type Period = keyof typeof MONTH_COUNTS;

/** A custom range's dates are empty text while they are being typed. */
export interface ReportRange extends DateRange {
  period: Period | 'custom';
}

const PERIOD_OPTIONS = toOptions<ReportRange['period']>({
  month: 'Month',
  quarter: 'Quarter',
  year: 'Year',
  custom: 'Custom',
});

export function getPeriodRange(period: Period, date: string): ReportRange {
  return { period, ...getCalendarPeriod(date, MONTH_COUNTS[period]) };
}

function formatPeriod({ period, from, to }: ReportRange): string {
  if (period === 'year') return formatDateParts(from, { year: 'numeric' });
  if (period === 'month') return formatDateParts(from, { month: 'long', year: 'numeric' });
  return `${formatDateParts(from, { month: 'short' })} – ${formatDateParts(to, { month: 'short', year: 'numeric' })}`;
}

interface RangePickerProps {
  range: ReportRange;
  onChange: (range: ReportRange) => void;
  /** Further filters, shown on the same row. */
  children: ReactNode;
}

export function RangePicker({ range, onChange, children }: RangePickerProps): ReactNode {
  const { DateTimeInput } = useClient().ports;
  const today = useToday();
  const { period } = range;

  function renderDateInput(name: keyof DateRange, label: string): ReactNode {
    return (
      <FieldFrame label={label}>
        <InputBox>
          <DateTimeInput
            mode="date"
            label={label}
            value={range[name] || null}
            onChange={(date) => onChange({ ...range, [name]: date ?? '' })}
          />
        </InputBox>
      </FieldFrame>
    );
  }

  return (
    <Column gap={8}>
      <Row style={{ flexWrap: 'wrap' }}>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={(nextPeriod) =>
            onChange(
              nextPeriod === 'custom'
                ? { ...range, period: nextPeriod }
                : getPeriodRange(nextPeriod, today),
            )
          }
        />
        {period !== 'custom' && (
          <Row gap={0}>
            <IconButton
              label={`Previous ${period}`}
              icon={ChevronLeft}
              onPress={() => onChange(getPeriodRange(period, addDays(range.from, -1)))}
            />
            <Text variant="strong">{formatPeriod(range)}</Text>
            <IconButton
              label={`Next ${period}`}
              icon={ChevronRight}
              onPress={() => onChange(getPeriodRange(period, addDays(range.to, 1)))}
            />
          </Row>
        )}
        {children}
      </Row>
      {period === 'custom' && (
        <Column style={{ maxWidth: 420 }}>
          <FieldRow>
            {renderDateInput('from', 'From')}
            {renderDateInput('to', 'To')}
          </FieldRow>
        </Column>
      )}
    </Column>
  );
}
