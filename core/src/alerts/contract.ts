import * as v from 'valibot';
import { listOf, Nothing } from '../kit/fields';
import { operation } from '../kit/operation';

/** An alert names its subject and nothing about it: the phone fetches the details itself. */
export const Alert = v.object({
  id: v.string(),
  membershipId: v.string(),
  categoryId: v.string(),
  data: v.record(v.string(), v.string()),
  expiresAt: v.string(),
});
export type Alert = v.InferOutput<typeof Alert>;

export const readInbox = operation({
  name: 'alert.list',
  summary: "The alerts for this device that still matter, over all of the person's memberships",
  method: 'GET',
  path: '/inbox',
  access: 'user',
  input: Nothing,
  output: listOf(Alert),
});
