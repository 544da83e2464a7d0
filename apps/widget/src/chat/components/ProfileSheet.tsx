import type { JSX } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import { hasStatus } from '../api';
import type { Profile } from '../store';
import { text } from '../text';

const FIELDS = [
  { name: 'name', type: 'text', autocomplete: 'name' },
  { name: 'email', type: 'email', autocomplete: 'email' },
  { name: 'phone', type: 'tel', autocomplete: 'tel' },
] as const;

interface ProfileSheetProps {
  profile: Profile;
  onSave: (profile: Profile) => Promise<void>;
  onClose: () => void;
}

export function ProfileSheet({ profile, onSave, onClose }: ProfileSheetProps): JSX.Element {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [values, setValues] = useState(profile);
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const [invalidFields, setInvalidFields] = useState<string[]>([]);

  useLayoutEffect(() => dialogRef.current?.showModal(), []);
  useLayoutEffect(() => {
    dialogRef.current?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }, [invalidFields]);

  function submitProfile(event: Event): void {
    event.preventDefault();
    if (status !== 'saving') {
      setStatus('saving');
      onSave(values).then(onClose, (error: unknown) => {
        setInvalidFields(hasStatus(error, 400) ? error.invalidFields : []);
        setStatus('failed');
      });
    }
  }

  return (
    <dialog ref={dialogRef} class="sheet" aria-labelledby="profile-title" onClose={onClose}>
      <form noValidate onSubmit={submitProfile}>
        <div>
          <h2 id="profile-title">{text.profileTitle}</h2>
          <p class="hint">{text.profileHint}</p>
        </div>
        {FIELDS.map(({ name, ...attributes }) => (
          <div key={name} class="field">
            <label for={name}>{text[name]}</label>
            <input
              {...attributes}
              id={name}
              value={values[name]}
              aria-invalid={invalidFields.includes(name)}
              aria-describedby={`${name}-error`}
              onInput={({ currentTarget: { value } }) =>
                setValues(current => ({ ...current, [name]: value }))
              }
            />
            <p id={`${name}-error`} class="error" role="alert">
              {invalidFields.includes(name) && text[`${name}Invalid`]}
            </p>
          </div>
        ))}
        {status === 'failed' && invalidFields.length === 0 && (
          <p class="error" role="alert">
            {text.saveFailed}
          </p>
        )}
        <div class="actions">
          <button type="button" onClick={onClose}>
            {text.cancel}
          </button>
          <button class="primary" aria-disabled={status === 'saving'}>
            {status === 'saving' ? text.saving : text.save}
          </button>
        </div>
      </form>
    </dialog>
  );
}
