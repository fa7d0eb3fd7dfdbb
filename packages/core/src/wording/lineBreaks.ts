const NO_BREAK_SPACE = '\u00A0';

/** Keeps a number with its unit, an exit with its number, and a separator with the word before it. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(/(\d) (m|yd|km\/h|mph)\b/g, `$1${NO_BREAK_SPACE}$2`)
    .replace(/\b(exit) (\d)/gi, `$1${NO_BREAK_SPACE}$2`)
    .replace(/ ·/g, `${NO_BREAK_SPACE}·`);
}
