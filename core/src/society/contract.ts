import * as v from 'valibot';
import { digits, freeText, listOf, Nothing } from '../kit/fields';
import { operation } from '../kit/operation';

export const SocietyDetails = v.object({
  name: freeText(80),
  city: freeText(60),
  pinCode: digits(/^[1-9]\d{5}$/, 'bad_pin_code'),
});
export type SocietyDetails = v.InferOutput<typeof SocietyDetails>;

/** The first gate has no name until someone gives it one; the app calls it the main gate. */
export const Gate = v.object({ id: v.string(), name: v.nullable(v.string()) });
export type Gate = v.InferOutput<typeof Gate>;

export const listGates = operation({
  name: 'gate.list',
  summary: "The society's gates, the first one first",
  method: 'GET',
  path: '/gates',
  access: ['guard', 'admin'],
  input: Nothing,
  output: listOf(Gate),
});
