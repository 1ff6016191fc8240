import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../components/date-time/DateTimeField';
import { FieldLayout } from '../../../components/FieldLayout';
import type { SettingField } from '../../../components/plugins/plugin';
import { RowGroup } from '../../../components/RowGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Slider } from '../../../components/Slider';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCalendarDate, getLocalNoon } from '../../../domain/plugins/calendarDate';
import type { SettingValue } from '../../../domain/plugins/settings';
import { TextSettingInput } from './TextSettingInput';

interface SettingInputProps {
  field: SettingField;
  value: SettingValue;
  error: string | null;
  /** Shows the error of a text field even while it is empty or being typed in. */
  isErrorUrgent: boolean;
  onChange: (value: SettingValue) => void;
}

/** Renders the control that `field` declares. */
export function SettingInput({
  field: { control, hintKey, labelKey, rule },
  value,
  error,
  isErrorUrgent,
  onChange,
}: SettingInputProps): ReactElement {
  const { t } = useTranslation('plugins');
  const label = t(labelKey);
  const hint = hintKey && t(hintKey);
  const texts = { label, hint, error };

  switch (control.type) {
    case 'text':
      return (
        <TextSettingInput
          {...texts}
          control={control}
          maxLength={rule.maxLength}
          value={String(value)}
          isErrorUrgent={isErrorUrgent}
          onChange={onChange}
        />
      );
    case 'choice':
      return (
        <FieldLayout {...texts}>
          <SegmentedControl
            options={control.options.map(option => ({
              value: String(option.value),
              label: t(option.labelKey),
            }))}
            value={String(value)}
            onChange={text =>
              onChange(
                control.options.find(option => String(option.value) === text)?.value ?? value,
              )
            }
          />
        </FieldLayout>
      );
    case 'switch':
      return (
        <RowGroup variant="outlined">
          <SwitchRow title={label} subtitle={hint} value={value === true} onChange={onChange} />
        </RowGroup>
      );
    case 'slider':
      return (
        <Slider
          label={label}
          min={control.min}
          max={control.max}
          formatValue={String}
          value={Number(value)}
          onChange={onChange}
        />
      );
    case 'date':
      return (
        <DateTimeField
          {...texts}
          mode="date"
          value={getLocalNoon(String(value))}
          onChange={time => onChange(formatCalendarDate(time))}
        />
      );
    case 'dateTime':
      return (
        <DateTimeField
          {...texts}
          mode="dateTime"
          value={Date.parse(String(value))}
          onChange={time => onChange(new Date(time).toISOString())}
        />
      );
  }
}
