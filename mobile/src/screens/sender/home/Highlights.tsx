import type { Category, Product } from '@jabita/core/api/catalog';
import { memo, useCallback, type ReactNode } from 'react';
import { CategoryChips } from '../../../components/catalog/CategoryChips';
import { PausedNotice } from '../../../components/catalog/PausedNotice';
import { HomeOrderCards } from '../../../components/orders/HomeOrderCards';
import { Column } from '../../../components/ui/Column';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useShell } from '../../../hooks/use-shell';
import { ComboBanner } from './ComboBanner';
import { NameCard } from './NameCard';

const MOST_COMBOS = 6;

interface Props {
  categories: Category[];
  onSale: Product[];
}

/** What stands between the search box and the shelves. */
export const Highlights = memo(function Highlights({ categories, onSale }: Props): ReactNode {
  const { account } = useShell();
  const navigation = useAppNavigation();
  const openCategory = useCallback(
    (categoryId?: string) => navigation.navigate('Category', { categoryId }),
    [navigation],
  );

  return (
    <Column gap="md">
      <PausedNotice />
      <CategoryChips categories={categories} onChoose={openCategory} />
      {account.isSignedIn && <HomeOrderCards />}
      <NameCard />
      <ComboBanner combos={onSale.filter(({ isCombo }) => isCombo).slice(0, MOST_COMBOS)} />
    </Column>
  );
});
