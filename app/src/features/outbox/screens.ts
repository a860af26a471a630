import { defineScreen } from '../../navigation/stack';

export const attentionScreen = defineScreen('attention', () => import('./Attention'));
