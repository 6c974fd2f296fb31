import { useId, type ReactElement } from 'react';

interface SelectRowProps {
  label: string;
  value: string;
  /** Labels by value. */
  options: Record<string, string>;
  onChange: (value: string) => void;
}

export function SelectRow({
  label,
  value,
  options,
  onChange,
}: SelectRowProps): ReactElement {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
