import Clock from 'lucide-react-native/icons/clock';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import { defineScreen } from '../../navigation/stack';
import type { Tab } from '../../navigation/tabs';
import { useRows } from '../../sync/sets';
import { visitSet } from './data';

export const newEntryScreen = defineScreen('new-entry', () => import('./guard/NewEntry'));

export const gateTab: Tab = {
  key: 'gate',
  icon: Fence,
  label: { hi: 'गेट', en: 'Gate' },
  load: () => import('./guard/Gate'),
};

function useInsideCount(): number {
  const inside = useRows(visitSet).filter(({ state }) => state === 'inside');
  return new Set(inside.map(({ groupId }) => groupId)).size;
}

export const insideTab: Tab = {
  key: 'inside',
  icon: Users,
  label: { hi: 'अभी अंदर', en: 'Inside now' },
  load: () => import('./guard/Inside'),
  useCount: useInsideCount,
};

export const homeTab: Tab = {
  key: 'home',
  icon: House,
  label: { hi: 'होम', en: 'Home' },
  load: () => import('./resident/Home'),
};

export const historyTab: Tab = {
  key: 'history',
  icon: Clock,
  label: { hi: 'कौन आया', en: 'History' },
  load: () => import('./resident/History'),
};
