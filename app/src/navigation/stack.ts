import { type ComponentType, createContext, useContext, useEffect, useRef } from 'react';
import { tabPreferences } from '../platform/preferences';
import { createValue } from '../state/value';
import { systemBack } from './system-back';

export type Loader<Props = object> = () => Promise<{ default: ComponentType<Props> }>;

/** A screen that opens over the tabs. Its code loads on first use. Its props must survive JSON, for a reload. */
export interface ScreenRef<Props> {
  name: string;
  load: Loader<Props>;
}

interface Opened {
  key: string;
  name: string;
  props: object;
}

const STACK_KEY = 'stack';

export const screens = new Map<string, Loader>();
export const stack = createValue<readonly Opened[]>([]);

/** How many screens lie under this one. */
export const LevelContext = createContext(0);
export const ShownContext = createContext(true);

const backHandlers: { level: number; run(): void }[] = [];
let owner: string | undefined;
let opened = 0;

export function defineScreen<Props extends object>(name: string, load: Loader<Props>): ScreenRef<Props> {
  screens.set(name, load as Loader);
  return { name, load };
}

function reportDepth(): void {
  systemBack.setDepth(stack.get().length + backHandlers.length);
}

function setStack(next: readonly Opened[]): void {
  stack.set(next);
  reportDepth();
  tabPreferences.set(STACK_KEY, JSON.stringify({ owner, opened: next }));
}

/** Starts afresh for a new owner, and brings back the screens that the same owner had open before a reload. */
export function resetStack(newOwner: string): void {
  const saved = JSON.parse(tabPreferences.get(STACK_KEY) ?? '{}') as { owner?: string; opened: Opened[] };
  owner = newOwner;
  setStack(saved.owner === owner ? saved.opened.filter(({ name }) => screens.has(name)) : []);
}

export function open<Props extends object>({ name }: ScreenRef<Props>, props: Props): void {
  const top = stack.get().at(-1);
  const isDoubleTap = top?.name === name && JSON.stringify(top.props) === JSON.stringify(props);
  if (!isDoubleTap) setStack([...stack.get(), { key: `${Date.now()}-${opened++}`, name, props }]);
}

/** Closes the top screen, whatever it has asked of Back. */
export function close(): void {
  setStack(stack.get().slice(0, -1));
}

export function closeAll(): void {
  setStack([]);
}

/** The header's arrow, Android's button and the browser's Back: a dialog first, then a screen, then the tab. */
export function back(): boolean {
  const handler = backHandlers.filter(({ level }) => level === stack.get().length).at(-1);
  if (handler) handler.run();
  else if (stack.get().length) close();
  else return false;
  return true;
}

systemBack.listen(back);

/** Takes over Back for a dialog or a step inside a screen. */
export function useBack(onBack: () => void, isEnabled = true): void {
  const level = useContext(LevelContext);
  const latest = useRef(onBack);
  latest.current = onBack;
  useEffect(() => {
    if (!isEnabled) return;
    const handler = { level, run: () => latest.current() };
    backHandlers.push(handler);
    reportDepth();
    return () => {
      backHandlers.splice(backHandlers.indexOf(handler), 1);
      reportDepth();
    };
  }, [isEnabled, level]);
}

/** False in a hidden tab or a covered screen, where a camera or timer should stop. */
export function useIsShown(): boolean {
  return useContext(ShownContext);
}
