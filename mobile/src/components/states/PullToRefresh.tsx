import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../theme/theme';
import type { Query } from '../../types/query';

interface Props extends Partial<RefreshControlProps> {
  query: Pick<Query, 'refetch'>;
}

/** For a list's `refreshControl`. It spins only for a pull, not for each background refetch. */
export function PullToRefresh({ query, ...fromScrollView }: Props): ReactNode {
  const { link } = useColors();
  const [isPulled, setIsPulled] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={isPulled}
      onRefresh={() => void refresh()}
      tintColor={link}
      colors={[link]}
    />
  );
}
