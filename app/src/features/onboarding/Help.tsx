import type { ReactElement } from 'react';
import { close } from '../../navigation/stack';
import { Walkthrough } from './Walkthrough';

export default function Help(): ReactElement {
  return <Walkthrough onDone={close} />;
}
