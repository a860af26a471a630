import * as v from 'valibot';
import { Name } from '../kit/fields';
import { operation } from '../kit/operation';
import { SocietyDetails } from '../society/contract';

export const setUpSociety = operation({
  name: 'society.create',
  summary: "Use an empty server's set-up link to make its first society, with the caller as office bearer",
  method: 'POST',
  path: '/setup',
  access: 'user',
  input: v.object({ ...SocietyDetails.entries, adminName: Name, token: v.pipe(v.string(), v.maxLength(100)) }),
  output: v.object({ societyId: v.string(), membershipId: v.string() }),
  refusals: { bad_setup_link: 403 },
});
