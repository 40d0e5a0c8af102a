import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Pending } from '../components/states/Pending';

export type LazyScreen<Props> = ComponentType<Props> & { preload(): Promise<boolean> };

/** Unlike React's `lazy`, this can load ahead of time, and try again after a failed download. */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  let Loaded: ComponentType<Props> | undefined;

  async function preload(): Promise<boolean> {
    Loaded ??= (await load().catch(() => undefined))?.default;
    return Loaded !== undefined;
  }

  function Screen(props: Props): ReactNode {
    const [download, setDownload] = useState<'running' | 'done' | 'failed'>(
      Loaded ? 'done' : 'running',
    );

    useEffect(() => {
      if (download === 'running')
        void preload().then((isLoaded) => setDownload(isLoaded ? 'done' : 'failed'));
    }, [download]);

    if (Loaded) return <Loaded {...props} />;
    const refetch = (): void => setDownload('running');
    return (
      <Pending
        query={{ isFetching: download === 'running', error: { code: 'offline' }, refetch }}
      />
    );
  }

  return Object.assign(Screen, { preload });
}
