import { defineScreen } from '../../navigation/stack';

export const helpScreen = defineScreen('help', () => import('./Help'));
