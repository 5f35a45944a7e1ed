const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const DIACRITIC = /[\u0300-\u036f]/g;
const APOSTROPHE = /['’]/g;
const TERM = /[\p{L}\p{M}\p{N}]+/gu;

/** Lower-cases text and removes its accents and apostrophes. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(APOSTROPHE, '')
    .replace(NON_ASCII_RUN, run => run.normalize('NFD').replace(DIACRITIC, ''));
}

/** Splits text into normalized runs of letters and digits. */
export function splitTerms(text: string): string[] {
  return normalizeText(text).match(TERM) ?? [];
}
