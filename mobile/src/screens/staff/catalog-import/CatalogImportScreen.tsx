import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { TablePicker } from '../../../components/tables/TablePicker';
import { RETRIED_BY_HAND, TableReading } from '../../../components/tables/TableReading';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import { useImportCatalogMutation, useImportPreviewQuery } from '../../../store/staff-catalog-api';
import type { PickedFile } from '../../../types/picked-file';
import type { ScreenProps } from '../../../types/routes';
import { PreviewList } from './PreviewList';

export function CatalogImportScreen({ navigation }: ScreenProps<'CatalogImport'>): ReactNode {
  const { t } = useWording();
  const { say } = useToast();
  const [file, setFile] = useState<PickedFile>();
  const query = useImportPreviewQuery(file ?? skipToken, RETRIED_BY_HAND);
  const [importCatalog, { isLoading, error, reset }] = useImportCatalogMutation();
  const preview = query.currentData;
  const count = preview ? preview.created + preview.updated : 0;

  function choose(chosen?: PickedFile): void {
    reset();
    setFile(chosen);
  }

  async function apply(chosen: PickedFile): Promise<void> {
    const { data } = await importCatalog(chosen);
    // The catalog may have changed since the preview, and a new one names the row.
    if (!data) return void (navigation.isFocused() && query.refetch());
    say(t('staffCatalog.importing.done', { count: data.created + data.updated }));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Catalog' });
  }

  const footer = file && count > 0 && (
    <>
      <FailureNotice error={error} />
      <Button
        label={t('staffCatalog.importing.apply', { count })}
        busy={isLoading}
        onPress={() => void apply(file)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t('screens.CatalogImport')} />
      <PreviewList preview={preview}>
        <Card title={file ? undefined : t('staffCatalog.importing.title')}>
          {!file && (
            <>
              <Text color="textSoft">{t('staffCatalog.importing.intro')}</Text>
              <Notice tone="info" icon="bulb" text={t('staffCatalog.importing.rules')} />
            </>
          )}
          <TablePicker file={file} disabled={isLoading} onChange={choose} />
        </Card>
        <TableReading query={query} />
      </PreviewList>
    </Screen>
  );
}
