import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnReturn } from '../../hooks/use-on-return';
import { layout } from '../../theme/layout';
import type { Query } from '../../types/query';
import { LastUpdated } from './LastUpdated';
import { Pending } from './Pending';

interface Props<Data> {
  query: Query<Data>;
  /** For a screen whose own header needs the data: stands above the skeleton or the error. */
  headerMeanwhile?: ReactNode;
  /** For data too large to fetch on every return. */
  freshForMs?: number;
  children(data: Data): ReactNode;
}

/** Owns a screen's skeleton, its error and retry, its "Last updated", and refetching on return. */
export function Loaded<Data>({
  query,
  headerMeanwhile,
  freshForMs,
  children,
}: Props<Data>): ReactNode {
  const { currentData: data, fulfilledTimeStamp = 0 } = query;
  const isFresh = (): boolean => !!freshForMs && Date.now() - fulfilledTimeStamp < freshForMs;
  useOnReturn(() => isFresh() || query.refetch());

  if (data === undefined) {
    return (
      <>
        {headerMeanwhile}
        <Pending query={query} />
      </>
    );
  }
  return (
    <>
      <View style={layout.fill}>{children(data)}</View>
      <LastUpdated query={query} />
    </>
  );
}
