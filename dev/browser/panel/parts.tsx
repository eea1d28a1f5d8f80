import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  folded?: boolean;
  error?: Error | null;
  children: ReactNode;
}

export function Section({ title, folded, error, children }: SectionProps): ReactElement {
  return (
    <details open={!folded} aria-label={title}>
      <summary>{title}</summary>
      <div>
        {children}
        {error && <p role="alert">{error.message}</p>}
      </div>
    </details>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

/** `options` gives each value's words. */
export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: Record<Value, string> }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([option, words]) => (
          <option key={option} value={option}>
            {words}
          </option>
        ))}
      </select>
    </label>
  );
}
