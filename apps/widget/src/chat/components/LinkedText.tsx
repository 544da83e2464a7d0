import type { JSX } from 'preact';

// The last character class leaves closing punctuation to the sentence.
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>"'.,;:!?)\]])/;

export function LinkedText({ value }: { value: string }): JSX.Element {
  // `split` puts the captured URLs at the odd indexes.
  const parts = value.split(URL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    )
  );
  return (
    <p class="body" dir="auto">
      {parts}
    </p>
  );
}
