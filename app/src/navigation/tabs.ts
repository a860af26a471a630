import { tabPreferences } from '../platform/preferences';
import { createValue } from '../state/value';
import type { Words } from '../ui/language';
import type { Icon } from '../ui/theme';
import type { Loader } from './stack';

export interface Tab {
  key: string;
  icon: Icon;
  label: Words<string>;
  load: Loader;
  /** A number to show beside the label, such as how many visitors are inside. */
  useCount?(): number;
}

export const selectedTab = createValue(tabPreferences.get('tab'));

export function selectTab(key: string): void {
  selectedTab.set(key);
  tabPreferences.set('tab', key);
}
