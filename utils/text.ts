/** Shortens text to `most` characters, ending it with an ellipsis. */
export function clip(text: string, most: number): string {
  const characters = Array.from(text.slice(0, 2 * most + 2));
  return characters.length > most ? `${characters.slice(0, most).join('')}…` : text;
}

/** A name or title on one line and of a length that fits. A restored one can be any text. */
export function shortName(name: string): string {
  return clip(name, 60).replace(/\s+/g, ' ');
}

/** Joins the parts that are there with dots. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the whole sentences that are there into a paragraph. A Japanese stop brings its own space. */
export function sentences(...parts: (string | false | 0 | null | undefined)[]): string {
  return parts
    .filter(Boolean)
    .join(' ')
    .replace(/([。？！：]) /g, '$1');
}

export function withoutAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize();
}
