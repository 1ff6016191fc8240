import { useState, type ReactElement } from 'react';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ValueInputProps {
  label: string;
  type: 'range' | 'color';
  value: string;
  onChange(value: string): void;
}

/** Shows the edited value until the relay reports a new one, so polling cannot undo a drag. */
export function ValueInput({ label, type, value, onChange }: ValueInputProps): ReactElement {
  const [edit, setEdit] = useState({ reportedValue: value, editedValue: value });
  if (edit.reportedValue !== value) {
    setEdit({ reportedValue: value, editedValue: value });
  }
  return (
    <label className="row">
      {label}
      <input
        type={type}
        value={edit.editedValue}
        onChange={event => {
          setEdit({ reportedValue: value, editedValue: event.target.value });
          onChange(event.target.value);
        }}
      />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, value, optionLabels, onChange } = props;
  return (
    <label className="row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function StatusPill({
  label,
  isHealthy,
}: {
  label: string;
  isHealthy: boolean;
}): ReactElement {
  return <span className={isHealthy ? 'pill' : 'pill failing'}>{label}</span>;
}
