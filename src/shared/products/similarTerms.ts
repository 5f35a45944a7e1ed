import Fuse from 'fuse.js';

const MIN_WORD_LENGTH = 4;
const MIN_CODE_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
/** Fuse matches a longer pattern in chunks, so its score no longer counts typos. */
const MAX_PATTERN_LENGTH = 32;
const MAX_SIMILAR_TERM_COUNT = 20;

/** The distinct terms of a catalog. A code is a term with a digit. */
export interface Vocabulary {
  words: string[];
  codes: string[];
}

export function isCode(term: string): boolean {
  return /\d/.test(term);
}

/**
 * Returns the terms that queryTerm may be a misspelling of, likeliest first.
 * Fuse is too slow to score a whole catalog on each keystroke, so it gets only plausible candidates.
 */
export function findSimilarTerms(
  vocabulary: Vocabulary,
  queryTerm: string,
): string[] {
  const minLength = isCode(queryTerm) ? MIN_CODE_LENGTH : MIN_WORD_LENGTH;
  if (queryTerm.length < minLength || queryTerm.length > MAX_PATTERN_LENGTH) {
    return [];
  }
  const maxTypoCount =
    isCode(queryTerm) || queryTerm.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const candidates = isCode(queryTerm)
    ? vocabulary.codes.filter(code => differsInOneRun(code, queryTerm))
    : vocabulary.words.filter(word =>
        hasMostLetters(word, queryTerm, maxTypoCount),
      );

  // Fuse counts two swapped characters as two typos, which would miss "mlik".
  const transpositions = listTranspositions(queryTerm).filter(term =>
    candidates.includes(term),
  );
  const fuse = new Fuse(candidates, {
    threshold: maxTypoCount / queryTerm.length,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    includeScore: true,
  });
  const getLengthDifference = (term: string) =>
    Math.abs(term.length - queryTerm.length);
  const matches = fuse
    .search(queryTerm)
    .sort(
      (first, second) =>
        getLengthDifference(first.item) - getLengthDifference(second.item) ||
        (first.score ?? 0) - (second.score ?? 0),
    )
    .map(match => match.item);
  return [...new Set([...transpositions, ...matches])].slice(
    0,
    MAX_SIMILAR_TERM_COUNT,
  );
}

function hasMostLetters(
  word: string,
  queryTerm: string,
  maxMissingCount: number,
): boolean {
  let missingCount = 0;
  for (
    let index = 0;
    index < queryTerm.length && missingCount <= maxMissingCount;
    index++
  ) {
    missingCount += word.includes(queryTerm[index]) ? 0 : 1;
  }
  return (
    missingCount <= maxMissingCount &&
    word.length >= queryTerm.length - maxMissingCount
  );
}

/** Reports whether the two agree everywhere but in one run of at most two characters. */
function differsInOneRun(code: string, queryTerm: string): boolean {
  if (Math.abs(code.length - queryTerm.length) > 1) {
    return false;
  }
  const length = Math.min(code.length, queryTerm.length);
  let prefixLength = 0;
  while (
    prefixLength < length &&
    code[prefixLength] === queryTerm[prefixLength]
  ) {
    prefixLength++;
  }
  return code.endsWith(queryTerm.slice(prefixLength + 2));
}

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) +
      term[index + 1] +
      term[index] +
      term.slice(index + 2),
  );
}
