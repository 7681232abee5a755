import { useId, type ReactNode } from 'react';

export function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Row({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <div className="row">
      {label && <span>{label}</span>}
      {children}
    </div>
  );
}

export function Action({ label, disabled, onPress }: { label: string; disabled?: boolean; onPress(): unknown }) {
  return (
    <button disabled={disabled} onClick={() => void onPress()}>
      {label}
    </button>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: [label: string, value: NoInfer<Value>][];
  value: Value;
  onChange(value: Value): unknown;
}

export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const group = useId();
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      {options.map(([name, option]) => (
        <label key={name}>
          <input type="radio" name={group} checked={option === value} onChange={() => void onChange(option)} />
          {name}
        </label>
      ))}
    </div>
  );
}

/** A choice on a row of its own, beside its label. */
export function Setting<Value>(props: ChoiceProps<Value>) {
  return (
    <Row label={props.label}>
      <Choice {...props} />
    </Row>
  );
}

export function Switch(props: Omit<ChoiceProps<boolean>, 'options'>) {
  return <Setting {...props} options={Object.entries({ On: true, Off: false })} />;
}
