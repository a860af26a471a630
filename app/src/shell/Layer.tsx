import {
  Component,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { type Loader, ShownContext } from '../navigation/stack';
import { Pending } from '../ui/Empty';
import { Screen } from '../ui/Screen';

const loaded = new Map<Loader, ComponentType<object>>();

/** Loads a screen's code ahead of its first use. */
export async function preload(load: Loader): Promise<void> {
  loaded.set(load, (await load()).default);
}

/** Not React.lazy, whose Suspense holds a screen back for 300 ms and never tries a failed load again. */
export function Loaded({ load, props }: { load: Loader; props?: object }): ReactElement {
  const [status, setStatus] = useState<'loading' | 'offline' | 'ready'>('loading');
  const Content = loaded.get(load);
  useEffect(() => {
    if (Content || status !== 'loading') return;
    preload(load).then(
      () => setStatus('ready'),
      () => setStatus('offline'),
    );
  }, [Content, load, status]);
  if (Content) return <Content {...props} />;
  if (status === 'loading') return <Pending status={status} />;
  return (
    <Screen>
      <Pending status={status} onRetry={() => setStatus('loading')} />
    </Screen>
  );
}

class Boundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <Pending status="error" onRetry={() => this.setState({ hasFailed: false })} />
      </Screen>
    );
  }
}

/** A tab or screen. Hidden, it keeps its state but cannot be seen, focused or read out. A fault in it stays in it. */
export function Layer({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactElement {
  const isParentShown = useContext(ShownContext);
  return (
    <ShownContext value={isShown && isParentShown}>
      <View style={{ flex: 1, display: isShown ? 'flex' : 'none' }}>
        <Boundary>{children}</Boundary>
      </View>
    </ShownContext>
  );
}
