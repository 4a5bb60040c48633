const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const ARABIC_LETTER = /[\u0621-\u064A]/;
const LATIN_LETTER = /[A-Za-z]/;
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Text copied from a right-to-left screen or from a contact carries these invisible characters. */
export function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE;
}

/** Isolates `text` if it has letters that run against the paragraph direction. */
export function isolateOppositeScript(text: string, isRtl: boolean): string {
  const oppositeLetter = isRtl ? LATIN_LETTER : ARABIC_LETTER;
  return oppositeLetter.test(text) ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
}
