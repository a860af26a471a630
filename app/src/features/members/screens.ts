import Users from 'lucide-react-native/icons/users';
import { defineScreen } from '../../navigation/stack';
import type { Tab } from '../../navigation/tabs';

export const switcherScreen = defineScreen('switcher', () => import('./Switcher'));
export const inviteScreen = defineScreen('invite', () => import('./Invite'));

export const peopleTab: Tab = {
  key: 'people',
  icon: Users,
  label: { hi: 'लोग', en: 'People' },
  load: () => import('./People'),
};
