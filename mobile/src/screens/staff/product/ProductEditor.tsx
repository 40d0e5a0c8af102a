import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormPage } from '../../../components/forms/FormPage';
import { Loaded } from '../../../components/states/Loaded';
import { together } from '../../../components/states/together';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useCategoriesQuery } from '../../../store/staff-catalog-api';
import { BasicsCard } from './BasicsCard';
import { DetailsCard } from './DetailsCard';
import { PicturesCard } from './PicturesCard';
import { StockCard } from './StockCard';
import { useProductEditor } from './use-product-editor';

interface Props {
  /** None for a new product. Give the editor a `key` for each. */
  productId?: string;
  onSaved(productId: string): void;
  /** Beside the list, it is the list that closes the editor or swaps its product. */
  beside?: { onClose(): void; onUnsavedChange(hasUnsaved: boolean): void };
}

export function ProductEditor({ productId, onSaved, beside }: Props): ReactNode {
  const { t, nameOf } = useWording();
  const categories = useCategoriesQuery();
  const { query, form, pictures, hasUnsaved, submit, busy, problem, savedId } =
    useProductEditor(productId);
  const [isPicking, setIsPicking] = useState(false);
  const needed = together(query ? [categories, query] : [categories]);
  const untitled = t(query ? 'screens.ProductEditor' : 'staffCatalog.newProduct');

  const report = useEffectEvent(() => {
    beside?.onUnsavedChange(hasUnsaved);
    if (savedId && !hasUnsaved) onSaved(savedId);
  });
  useEffect(() => report(), [hasUnsaved, savedId]);

  const footer = needed.currentData && (
    <>
      {problem !== undefined && <Notice tone="danger" text={problem} />}
      <Button
        label={t(query ? 'common.save' : 'staffCatalog.editor.create')}
        busy={busy || isPicking}
        disabled={query && !hasUnsaved}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <TopBar isTab={!!beside} title={query?.currentData ? nameOf(query.currentData) : untitled}>
        {beside && <IconButton icon="close" label={t('common.close')} onPress={beside.onClose} />}
      </TopBar>
      <Loaded query={needed}>
        {() => (
          <FormPage>
            <BasicsCard control={form.control} categories={categories.currentData ?? []} />
            <PicturesCard pictures={pictures} disabled={busy} onBusy={setIsPicking} />
            <StockCard form={form} />
            <DetailsCard control={form.control} />
          </FormPage>
        )}
      </Loaded>
      <DiscardGuard hasUnsaved={hasUnsaved} />
    </Screen>
  );
}
