import type { ReactElement } from 'react';

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Values by their visible name. */
  options: Record<string, Value>;
  onChange(value: Value): void;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const entries = Object.entries(options);
  const selectedEntry = entries.find(
    ([, option]) => JSON.stringify(option) === JSON.stringify(value),
  );
  return (
    <label>
      {label}
      <select
        value={selectedEntry?.[0]}
        onChange={({ target }) => {
          const entry = entries[target.selectedIndex];
          if (entry) {
            onChange(entry[1]);
          }
        }}
      >
        {entries.map(([name]) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
