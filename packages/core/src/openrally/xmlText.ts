const CONTROL_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/**
 * Replaces with a space each character that XML 1.0 or PostgreSQL cannot hold, such as NUL and an
 * unpaired surrogate. Tabs and line feeds stay.
 */
export function replaceControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ');
}
