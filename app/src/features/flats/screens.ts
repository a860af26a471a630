import Building from 'lucide-react-native/icons/building';
import { defineScreen } from '../../navigation/stack';
import type { Tab } from '../../navigation/tabs';

export const addFlatsScreen = defineScreen('add-flats', () => import('./AddFlats'));

export const flatsTab: Tab = {
  key: 'flats',
  icon: Building,
  label: { hi: 'फ़्लैट', en: 'Flats' },
  load: () => import('./Flats'),
};
