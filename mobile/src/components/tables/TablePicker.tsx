import { useState, type ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { pickTable } from '../../services/pick-table';
import { layout } from '../../theme/layout';
import type { Failure } from '../../types/failure';
import type { PickedFile } from '../../types/picked-file';
import { FailureNotice } from '../forms/FailureNotice';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  file: PickedFile | undefined;
  disabled?: boolean;
  /** A file that is refused still takes the last one's place, so the two are never confused. */
  onChange(file: PickedFile | undefined): void;
}

export function TablePicker({ file, disabled, onChange }: Props): ReactNode {
  const { t } = useWording();
  const [failure, setFailure] = useState<Failure>();

  async function pick(): Promise<void> {
    const { data, error } = await pickTable();
    setFailure(error);
    if (data || error) onChange(data);
  }

  return (
    <>
      {file && (
        <Row gap="md">
          <IconTile icon="document-text" />
          <Text variant="strong" numberOfLines={2} style={layout.fill}>
            {file.name}
          </Text>
        </Row>
      )}
      <FailureNotice error={failure} />
      <Button
        kind={file ? 'secondary' : 'primary'}
        icon="folder-open-outline"
        label={t(file ? 'tables.chooseAnother' : 'tables.choose')}
        disabled={disabled}
        onPress={() => void pick()}
      />
    </>
  );
}
