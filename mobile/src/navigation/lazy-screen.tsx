import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Pending } from '../components/states/Pending';

export type LazyScreen<Props> = ComponentType<Props> & { preload(): Promise<boolean> };

type PickFrom<Screens> = <Props extends object>(
  pick: (screens: Screens) => ComponentType<Props>,
) => LazyScreen<Props>;

/** Unlike React's `lazy`, this can load ahead of time, and try again after a failed download. */
function lazyScreens<Screens>(load: () => Promise<Screens>): PickFrom<Screens> {
  let loaded: Screens | undefined;

  async function preload(): Promise<boolean> {
    try {
      loaded ??= await load();
      return true;
    } catch {
      return false;
    }
  }

  return <Props extends object>(pick: (screens: Screens) => ComponentType<Props>) => {
    function Screen(props: Props): ReactNode {
      const [download, setDownload] = useState<'running' | 'done' | 'failed'>(
        loaded ? 'done' : 'running',
      );

      useEffect(() => {
        if (download === 'running')
          void preload().then((isLoaded) => setDownload(isLoaded ? 'done' : 'failed'));
      }, [download]);

      if (loaded) return createElement(pick(loaded), props);
      const refetch = (): void => setDownload('running');
      return (
        <Pending
          query={{ isFetching: download === 'running', error: { code: 'offline' }, refetch }}
        />
      );
    }

    return Object.assign(Screen, { preload });
  };
}

export const shopScreen = lazyScreens(() => import('../screens/shop-screens'));
export const formScreen = lazyScreens(() => import('../screens/form-screens'));
