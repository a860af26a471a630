import { SECOND_MS } from '@society-gate/core/kit/time';
import { type Purpose, readVisitPhoto, type Visit, type VisitState } from '@society-gate/core/visits/contract';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Package from 'lucide-react-native/icons/package';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useNow } from '../../sync/clock';
import { useRead } from '../../sync/queries';
import { Badge } from '../../ui/Badge';
import { formatCountdown } from '../../ui/format';
import { IconBox } from '../../ui/ListRow';
import { useWords } from '../../ui/language';
import { Photo } from '../../ui/Photo';
import type { Icon } from '../../ui/theme';
import type { Tone } from '../../ui/tokens';
import { visitWords } from './words';

export const PURPOSE_ICONS: Record<Purpose, Icon> = {
  guest: User,
  delivery: Bike,
  cab: Car,
  service: Wrench,
  courier: Package,
};

export const STATE_LOOKS: Record<VisitState, { tone: Tone; icon: Icon }> = {
  pending: { tone: 'waiting', icon: Hourglass },
  approved: { tone: 'yes', icon: CircleCheck },
  declined: { tone: 'no', icon: CircleX },
  expired: { tone: 'waiting', icon: PhoneMissed },
  inside: { tone: 'yes', icon: LogIn },
  exited: { tone: 'neutral', icon: LogOut },
  left_at_gate: { tone: 'waiting', icon: Package },
  collected: { tone: 'neutral', icon: Package },
  cancelled: { tone: 'neutral', icon: CircleX },
  lapsed: { tone: 'neutral', icon: Hourglass },
  exit_not_recorded: { tone: 'neutral', icon: LogOut },
};

function Countdown({ until }: { until: string }): ReactElement {
  const now = useNow(SECOND_MS);
  return <Badge {...STATE_LOOKS.pending} label={formatCountdown(Date.parse(until) - Date.parse(now))} />;
}

export function StateBadge({ visit }: { visit: Visit }): ReactElement {
  const words = useWords(visitWords);
  if (visit.state === 'pending') return <Countdown until={visit.answerBy} />;
  return <Badge {...STATE_LOOKS[visit.state]} label={words.states[visit.state]} />;
}

function VisitorPhoto({ visit, size }: { visit: Visit; size?: number }): ReactElement {
  const words = useWords(visitWords);
  const { data } = useRead(readVisitPhoto, { id: visit.id }, Infinity);
  if (!data) return <IconBox icon={PURPOSE_ICONS[visit.purpose]} />;
  return <Photo jpeg={data.jpeg} label={words.photoOf(visit.visitorName)} size={size} />;
}

export function VisitorPicture({ visit, photoSize }: { visit: Visit; photoSize?: number }): ReactElement {
  return visit.photoRef ? (
    <VisitorPhoto visit={visit} size={photoSize} />
  ) : (
    <IconBox icon={PURPOSE_ICONS[visit.purpose]} />
  );
}

/** The company, unless it already stands as the name. */
export function companyOf({ company, visitorName }: Visit): string | null {
  return company === visitorName ? null : company;
}
