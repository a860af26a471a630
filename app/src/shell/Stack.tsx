import type { ReactElement, ReactNode } from 'react';
import { LevelContext, screens, stack } from '../navigation/stack';
import { useValue } from '../state/value';
import { Layer, Loaded } from './Layer';

/** The open screens, over a root. */
export function Stack({ children }: { children: ReactNode }): ReactElement {
  const opened = useValue(stack);
  return (
    <>
      <Layer isShown={opened.length === 0}>{children}</Layer>
      {opened.map(({ key, name, props }, index) => {
        const load = screens.get(name);
        return (
          <LevelContext key={key} value={index + 1}>
            <Layer isShown={index === opened.length - 1}>{load && <Loaded load={load} props={props} />}</Layer>
          </LevelContext>
        );
      })}
    </>
  );
}
