import type { Membership } from '@society-gate/core/members/contract';
import { type ReactElement, useEffect, useMemo } from 'react';
import { switcherScreen } from '../features/members/screens';
import { ConnectionStatus, TroubleBanner } from '../features/outbox/status';
import { open } from '../navigation/stack';
import { joinDetails } from '../ui/format';
import { useWords } from '../ui/language';
import { ScreenChrome } from '../ui/Screen';
import { commonWords } from '../ui/words';
import { preload } from './Layer';
import { Stack } from './Stack';
import { Tabs } from './Tabs';
import { WORKSPACES } from './workspaces';

/** The tabs and screens of the membership that is acting. */
export function RoleHome({ membership }: { membership: Membership }): ReactElement {
  const { role, flatLabel, name, societyName } = membership;
  const { roles } = useWords(commonWords);
  const { tabs, keptReady } = WORKSPACES[role];

  useEffect(() => {
    // A load that fails here is tried again, and reported, when its screen opens.
    Promise.allSettled([...tabs.map(({ load }) => load), ...(keptReady ?? [])].map(preload));
  }, [tabs, keptReady]);

  const chrome = useMemo(() => {
    const headings = {
      resident: { title: flatLabel ?? name, subtitle: societyName },
      guard: { title: name, subtitle: societyName },
      admin: { title: societyName, subtitle: joinDetails(roles.admin, name) },
      shopkeeper: { title: name, subtitle: joinDetails(roles.shopkeeper, societyName) },
    };
    const home = { ...headings[role], onTitlePress: () => open(switcherScreen, {}) };
    return { home, status: <ConnectionStatus />, banner: <TroubleBanner /> };
  }, [role, roles, flatLabel, name, societyName]);

  return (
    <ScreenChrome value={chrome}>
      <Stack>
        <Tabs tabs={tabs} />
      </Stack>
    </ScreenChrome>
  );
}
