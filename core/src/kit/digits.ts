const DEVANAGARI_ZERO = 0x0966;

/** Direction marks and zero-width spaces, which come along when text is pasted from a chat. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export function latinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

export function withoutInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** A number or code as typed, without the spaces and hyphens that people group it with. */
export function compact(text: string): string {
  return latinDigits(withoutInvisibleMarks(text)).replace(/[\s\u2010-\u2015-]/g, '');
}
