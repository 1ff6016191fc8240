const MINUS_SIGN = '\u2212';

/**
 * Uses only the decimal style. The currency style throws on a malformed code, and Hermes lacks
 * `signDisplay` on iOS.
 */
function formatDecimal(value: number, fractionDigits: number): string {
  const digits = Math.abs(value).toLocaleString('en-GB', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  // A value that rounds to zero has no sign.
  return value < 0 && /[1-9]/.test(digits) ? `${MINUS_SIGN}${digits}` : digits;
}

export function formatInteger(value: number): string {
  return formatDecimal(value, 0);
}

/** The amount alone; the plugin shows the currency code beside it. */
export function formatPrice(price: number): string {
  if (Math.abs(price) >= 10_000) {
    return formatInteger(price);
  }
  return formatDecimal(price, Math.abs(price) >= 1 ? 2 : 4);
}

export function formatChange(changePercent: number): string {
  return `${changePercent > 0 ? '+' : ''}${formatDecimal(changePercent, 2)}%`;
}

export function formatTemperature(temperature: number): string {
  return `${formatInteger(temperature)}°`;
}
