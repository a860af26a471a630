import type { Role } from '@society-gate/core/kit/operation';
import { blockSet, flatSet } from '../features/flats/data';
import { flatsTab } from '../features/flats/screens';
import { memberSet } from '../features/members/data';
import { peopleTab } from '../features/members/screens';
import { settingsTab } from '../features/settings/screens';
import { visitSet } from '../features/visits/data';
import { gateTab, historyTab, homeTab, insideTab, newEntryScreen } from '../features/visits/screens';
import type { Loader } from '../navigation/stack';
import type { Tab } from '../navigation/tabs';
import type { SyncedSet } from '../sync/sets';
import { THEMES, type Theme } from '../ui/tokens';
// Screens that only a lazily loaded screen opens, which a reload must still find.
import '../features/onboarding/screens';
import '../features/roster/screens';

/** A role is only a list of screens, and of the sets that they read. */
export interface Workspace {
  theme: Theme;
  tabs: Tab[];
  sets: SyncedSet[];
  /** Screens beyond the tabs that must open without a wait. */
  keptReady?: Loader[];
}

export const WORKSPACES: Record<Role, Workspace> = {
  guard: {
    theme: THEMES.guard,
    tabs: [gateTab, insideTab, settingsTab],
    sets: [visitSet, flatSet],
    keptReady: [newEntryScreen.load],
  },
  resident: { theme: THEMES.everyday, tabs: [homeTab, historyTab, settingsTab], sets: [visitSet] },
  admin: { theme: THEMES.everyday, tabs: [flatsTab, peopleTab, settingsTab], sets: [flatSet, blockSet, memberSet] },
  shopkeeper: { theme: THEMES.everyday, tabs: [settingsTab], sets: [] },
};
