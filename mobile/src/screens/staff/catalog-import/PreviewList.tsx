import type { ImportResult } from '@jabita/core/api/staff-catalog';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { listContent, SPACED_ROWS } from '../../../components/ui/spaced-rows';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { useCategoriesQuery } from '../../../store/staff-catalog-api';
import { ChangeCard } from './ChangeCard';
import { PreviewCounts } from './PreviewCounts';

interface Props {
  preview: ImportResult | undefined;
  /** Stand above the preview, and scroll with it. */
  children: ReactNode;
}

export function PreviewList({ preview, children }: Props): ReactNode {
  const { t } = useWording();
  const categories = useCategoriesQuery().data;
  const unlisted = preview ? preview.created + preview.updated - preview.changes.length : 0;

  return (
    <FlatList
      {...SPACED_ROWS}
      data={preview?.changes}
      keyExtractor={({ sku }) => sku}
      renderItem={({ item }) => <ChangeCard change={item} categories={categories} />}
      contentContainerStyle={listContent}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          {preview && <PreviewCounts preview={preview} />}
        </Column>
      }
      ListFooterComponent={
        unlisted > 0 ? (
          <Text variant="label" centered>
            {t('staffCatalog.importing.unlisted', { count: unlisted })}
          </Text>
        ) : null
      }
    />
  );
}
