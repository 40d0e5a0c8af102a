import type { ReactNode } from 'react';
import { useToast } from '../../hooks/use-toast';
import type { PagedQuery } from '../../types/query';
import { Button, type ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'label' | 'kind'> {
  query: PagedQuery;
}

/** Busy during any read of the list, since a page that is asked for meanwhile is never fetched. */
export function MoreButton({ query, label, kind = 'quiet' }: Props): ReactNode {
  const { sayFailure } = useToast();
  if (!query.hasNextPage) return null;

  async function showMore(): Promise<void> {
    const { error } = await query.fetchNextPage();
    if (error) sayFailure(error);
  }

  return (
    <Button kind={kind} label={label} busy={query.isFetching} onPress={() => void showMore()} />
  );
}
