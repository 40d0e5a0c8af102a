import type { StatementLine } from '@jabita/core/api/statements';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Signpost } from '../../../components/states/Signpost';
import { Column } from '../../../components/ui/Column';
import { listContent, SPACED_ROWS } from '../../../components/ui/spaced-rows';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { groupOf, GROUPS } from './findings';
import { LineCard } from './LineCard';

interface Props {
  lines: StatementLine[] | undefined;
  readAgain(): unknown;
  /** Stand above the lines, and scroll with them. */
  children: ReactNode;
}

export function LineList({ lines, readAgain, children }: Props): ReactNode {
  const { t } = useWording();
  const rows = GROUPS.flatMap((group) => {
    const members = lines?.filter((line) => groupOf(line) === group) ?? [];
    const heading = t(`staffPayments.statement.group.${group}`, { total: members.length });
    return members.length > 0 ? [heading, ...members] : [];
  });

  return (
    <FlatList
      {...SPACED_ROWS}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.key)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="section" role="heading">
            {item}
          </Text>
        ) : (
          <LineCard line={item} readAgain={readAgain} />
        )
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
      ListHeaderComponent={<Column gap="md">{children}</Column>}
      ListEmptyComponent={
        lines && (
          <Signpost
            icon="file-tray-outline"
            title={t('staffPayments.statement.none')}
            message={t('staffPayments.statement.noneDetail')}
          />
        )
      }
    />
  );
}
