import { alerts } from './features/alerts/feature';
import { auth } from './features/auth/feature';
import { flats } from './features/flats/feature';
import { members } from './features/members/feature';
import { roster } from './features/roster/feature';
import { setup } from './features/setup/feature';
import { society } from './features/society/feature';
import { visits } from './features/visits/feature';
import { forgetExpiredDeliveries } from './kit/deliveries';
import type { Feature } from './kit/feature';
import { forgetOldReplies } from './kit/idempotency';
import { forgetLapsedLimits } from './kit/rate-limits';
import { revisionsHandler } from './kit/revisions';

const kit: Feature = {
  handlers: [revisionsHandler],
  sweeps: [forgetOldReplies, forgetLapsedLimits, forgetExpiredDeliveries],
};

export const features: Feature[] = [kit, auth, society, flats, members, setup, roster, visits, alerts];
