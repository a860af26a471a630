import Settings from 'lucide-react-native/icons/settings';
import type { Tab } from '../../navigation/tabs';

export const settingsTab: Tab = {
  key: 'settings',
  icon: Settings,
  label: { hi: 'सेटिंग', en: 'Settings' },
  load: () => import('./Settings'),
};
