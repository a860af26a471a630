import type { SystemBack } from './system-back.types';

let wanted = 0;
let isTravelling = false;
let timer: ReturnType<typeof setTimeout> | undefined;

function historyDepth(): number {
  return history.state?.depth ?? 0;
}

/** Keeps one history entry for each thing that Back can close. `history.go` ends later, so one runs at a time. */
function matchHistory(): void {
  if (isTravelling) return;
  for (let depth = historyDepth() + 1; depth <= wanted; depth++) history.pushState({ depth }, '');
  isTravelling = historyDepth() > wanted;
  if (isTravelling) history.go(wanted - historyDepth());
}

function matchSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(matchHistory, 30);
}

export const systemBack: SystemBack = {
  listen(goBack) {
    addEventListener('popstate', () => {
      if (!isTravelling && historyDepth() < wanted) goBack();
      isTravelling = false;
      matchSoon();
    });
  },
  setDepth(depth) {
    wanted = depth;
    matchSoon();
  },
};
