import { latinDigits, withoutInvisibleMarks } from './digits';

export const MAX_BLOCK_NAME_LENGTH = 30;
export const MAX_FLAT_NUMBER_LENGTH = 12;

/** A block's name or a flat's number as it is stored. Leading zeros stay: 001 is not 1. */
export function tidyPlaceName(text: string): string {
  return latinDigits(withoutInvisibleMarks(text)).normalize('NFKC').replace(/\s+/g, ' ').trim();
}

export function flatLabel(block: string | null, number: string): string {
  return block ? `${block}-${number}` : number;
}

/** Equal for two spellings of one block, or of one flat's label. */
export function placeKey(name: string): string {
  return tidyPlaceName(name).toUpperCase();
}

/** Sorts as people count: A-2 before A-10. Padding is many times quicker than a collator on Hermes. */
export function placeSortKey(label: string): string {
  return label.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}
