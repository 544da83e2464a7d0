import { type ReactNode, useSyncExternalStore } from 'react';

import type { Observable } from '../../fakes/observable';

interface ControlProps<Value> {
  label: string;
  state: Observable<Value>;
}

interface PanelSelectProps<Value extends string> extends ControlProps<Value> {
  labelByValue: Record<Value, string>;
}

export function useObservable<Value>(state: Observable<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getState);
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function PanelCheckbox({ label, state }: ControlProps<boolean>): ReactNode {
  const isChecked = useObservable(state);
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={() => state.setState(!isChecked)} />
    </label>
  );
}

export function PanelSelect<Value extends string>({
  label,
  state,
  labelByValue,
}: PanelSelectProps<Value>): ReactNode {
  const selectedValue = useObservable(state);
  return (
    <label>
      {label}
      <select value={selectedValue} onChange={event => state.setState(event.target.value as Value)}>
        {Object.entries<string>(labelByValue).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
