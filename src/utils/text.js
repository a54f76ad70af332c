/** Joins each number to its unit with a no-break space, so that "100 kg" wraps as one word. */
export function attachUnits(text) {
  return text.replace(/(\d(?= [a-z])|RPE) /g, '$1\u00a0');
}
