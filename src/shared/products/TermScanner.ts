const SEPARATOR = ' ';

/** Where a substring first occurs in a term. */
export type MatchPosition = 'exact' | 'prefix' | 'infix';

/** Finds the terms that contain a substring. One scan of the joined terms is much faster than a call for each term. */
export class TermScanner<Value> {
  private readonly text: string;
  private readonly values: Value[];
  /** The offset of each term in `text`, followed by the offset that a further term would have. */
  private readonly startOffsets = [0];

  /** No term may contain a space. */
  constructor(valuesByTerm: ReadonlyMap<string, Value>) {
    const terms = [...valuesByTerm.keys()];
    this.text = terms.join(SEPARATOR);
    this.values = [...valuesByTerm.values()];
    terms.forEach((term, termIndex) =>
      this.startOffsets.push(
        this.startOffsets[termIndex] + term.length + SEPARATOR.length,
      ),
    );
  }

  /** Calls `onMatch` once for each term that contains `substring`, which must not be empty or contain a space. */
  forEachMatch(
    substring: string,
    onMatch: (value: Value, position: MatchPosition) => void,
  ): void {
    const { text, values, startOffsets } = this;
    let termIndex = 0;
    let offset = text.indexOf(substring);
    while (offset >= 0) {
      while (startOffsets[termIndex + 1] <= offset) {
        termIndex++;
      }
      const nextStartOffset = startOffsets[termIndex + 1];
      if (offset > startOffsets[termIndex]) {
        onMatch(values[termIndex], 'infix');
      } else {
        const termLength = nextStartOffset - offset - SEPARATOR.length;
        onMatch(
          values[termIndex],
          termLength === substring.length ? 'exact' : 'prefix',
        );
      }
      offset = text.indexOf(substring, nextStartOffset);
    }
  }
}
