import { compact } from './digits';

/** Plates follow no single pattern (22BH1234AB, DL3CAB1234), so only length and alphabet are checked. */
export function parsePlate(text: string): string | undefined {
  const plate = compact(text).replaceAll('.', '').toUpperCase();
  return /^[A-Z0-9]{6,11}$/.test(plate) ? plate : undefined;
}
