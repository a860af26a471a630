import { defineScreen } from '../../navigation/stack';

export const importScreen = defineScreen('import-roster', () => import('./Import'));
