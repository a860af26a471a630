const FLATS_A_BLOCK = 120;
const FLATS_A_FLOOR = 8;

/** A CSV roster with one resident in each flat from A-101 (phones from 8100000000), then a guard (8200000000). */
export function sampleRoster(flats: number): Buffer {
  const residents = Array.from({ length: flats }, (_, n) => {
    const block = String.fromCharCode(65 + Math.floor(n / FLATS_A_BLOCK));
    const number = `${Math.floor((n % FLATS_A_BLOCK) / FLATS_A_FLOOR) + 1}0${(n % FLATS_A_FLOOR) + 1}`;
    return `${block},${number},निवासी ${n},${8_100_000_000 + n},resident`;
  });
  return Buffer.from(['block,flat,name,phone,role', ...residents, ',,भीम सिंह,8200000000,guard'].join('\r\n'));
}
