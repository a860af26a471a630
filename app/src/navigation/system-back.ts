import { BackHandler } from 'react-native';
import type { SystemBack } from './system-back.types';

export const systemBack: SystemBack = {
  listen: (goBack) => void BackHandler.addEventListener('hardwareBackPress', goBack),
  setDepth: () => undefined,
};
