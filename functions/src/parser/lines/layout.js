// How lines stand to one another by their indentation, bullets and heading styles.

export const isStyled = (line) => line.headingStyle !== null || line.text.endsWith(':');
export const isMarkdownHeading = (line) => Boolean(line.headingStyle?.startsWith('#'));

/** Tells whether `line` continues the list or paragraph of `previousLine`. */
export function isSibling(line, previousLine) {
  return (
    !line.followsBlank &&
    line.listStyle === previousLine.listStyle &&
    line.indent === previousLine.indent &&
    line.headingStyle === previousLine.headingStyle
  );
}

/** Tells whether `line` is set off from `parentLine` as one of its sub-items. */
export function isNestedUnder(line, parentLine) {
  if (line.headingStyle) return false;
  if (line.indent !== parentLine.indent) return line.indent > parentLine.indent;
  const mayHaveSubItems = parentLine.listStyle === '' || parentLine.listStyle === 'ordinal';
  return mayHaveSubItems && line.listStyle !== '' && line.listStyle !== parentLine.listStyle;
}
