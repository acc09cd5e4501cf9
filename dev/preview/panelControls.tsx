import { useState, type ReactNode } from 'react';
import { getRootMessage } from '../../src/rules/errors';
import type { Services } from '../../src/services/context';
import type { Devices } from '../../src/types/devices';

/** The devices that exist before a feature creates its stand-ins. */
export type PreviewContext = Pick<Devices, 'clock' | 'databaseFiles'>;

export interface PanelProps {
  services: Services;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      <div className="controls">{children}</div>
    </section>
  );
}

/** Disabled while `onClick` is pending. Shows its error beside the button. */
export function PanelButton({ label, onClick }: { label: string; onClick(): unknown }) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function handleClick() {
    setIsPending(true);
    setErrorMessage('');
    try {
      await onClick();
    } catch (error) {
      setErrorMessage(getRootMessage(error));
    }
    setIsPending(false);
  }

  return (
    <>
      <button type="button" disabled={isPending} onClick={handleClick}>
        {label}
      </button>
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </>
  );
}

interface PanelInputProps<Value> {
  label: string;
  initialValue: Value;
  onChange(value: Value): void;
}

export function PanelCheckbox({ label, initialValue, onChange }: PanelInputProps<boolean>) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={initialValue}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function PanelSelect<Value extends string>({
  label,
  options,
  initialValue,
  onChange,
}: PanelInputProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select defaultValue={initialValue} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
