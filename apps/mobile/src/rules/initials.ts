const LETTER_WITH_MARKS = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the initials of the first and last word, or an empty string if `name` has no letter. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap(word => {
    return LETTER_WITH_MARKS.exec(word)?.[0] ?? [];
  });
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
