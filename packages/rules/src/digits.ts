// Each script's digits run from a code point that ends in 0, or in 6 for those of India.
function asciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String((code >= 0x966 && code <= 0xdef ? code - 6 : code) % 16);
}

/** Puts 0 to 9 in place of the digits of Arabic, Indian, Thai and East Asian keyboards. */
export function withAsciiDigits(typed: string): string {
  return typed.replace(/(?=\p{Nd})[\u0660-\u0ED9\uFF10-\uFF19]/gu, asciiDigit);
}
