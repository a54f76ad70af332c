const KG_PER_LB = 0.45359237;

export function convertToKg(value, unit) {
  return unit === 'lb' ? value * KG_PER_LB : value;
}

/** Rounds to two decimals, so that a typed value survives the round trip through kilograms. */
export function convertFromKg(kilograms, unit) {
  const value = unit === 'lb' ? kilograms / KG_PER_LB : kilograms;
  return Math.round(value * 100) / 100;
}

export function formatLoad(kilograms, unit) {
  return `${convertFromKg(kilograms, unit)} ${unit}`;
}

/** The reader's chosen unit wins; otherwise a load shows in the unit that the trainer wrote. */
export function getDisplayUnit(preferredUnit, writtenUnit) {
  return preferredUnit ?? writtenUnit ?? 'kg';
}

/**
 * Parses a typed number with a decimal point or comma. Returns null for blank text and NaN for
 * anything else, including "1,000", whose comma may be a thousands separator.
 */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  const isDecimal = /^\d*(\.\d*|,\d{0,2})?$/.test(trimmedText);
  return isDecimal ? Number(trimmedText.replace(',', '.')) : NaN;
}
