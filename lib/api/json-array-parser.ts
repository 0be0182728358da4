const ELEMENT_BOUNDARY = '},{';

/**
 * Parses a JSON array of objects from consecutive pieces of its text. It hands whole elements to
 * the native `JSON.parse`, which is about ten times as fast as a tokenizer written in JavaScript.
 */
export function createJsonArrayParser() {
  let pendingText = '';
  return {
    /** Returns some or all of the elements that are complete and not yet returned. */
    parseText(text: string): unknown[] {
      pendingText += text;
      const boundaryIndex = text.lastIndexOf(ELEMENT_BOUNDARY);
      if (boundaryIndex === -1) return [];
      const commaIndex = pendingText.length - text.length + boundaryIndex + 1;
      try {
        const elements = JSON.parse(`${pendingText.slice(0, commaIndex)}]`);
        pendingText = `[${pendingText.slice(commaIndex + 1)}`;
        return elements;
      } catch {
        // The boundary is inside a string or a nested array. `parseRemainder` reports invalid JSON.
        return [];
      }
    },
    /** Returns the rest of the document. Throws if the document is invalid or truncated. */
    parseRemainder: (): unknown => JSON.parse(pendingText),
  };
}
