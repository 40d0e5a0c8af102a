import type { Province } from '@jabita/core/api/catalog';
import { useState, type ReactNode } from 'react';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { Dialog } from '../../../components/ui/Dialog';
import { Field } from '../../../components/ui/Field';
import { useWording } from '../../../i18n/wording';
import { asFailure } from '../../../store/api';
import { useChangeProvinceMutation } from '../../../store/staff-provinces-api';

interface Props {
  province: Province;
  visible: boolean;
  onClose(): void;
}

/** Pauses a province, or rewords the notice of one that is paused. Closing it keeps the text. */
export function PauseDialog({ province, visible, onClose }: Props): ReactNode {
  const { t, fieldText } = useWording();
  const [changeProvince, { isLoading, error }] = useChangeProvinceMutation();
  const [typed, setTyped] = useState<string>();
  const { id, name, active } = province;
  const notice = typed ?? province.notice ?? '';
  const noticeError = error && asFailure(error).details?.fields?.notice;

  async function pause(): Promise<void> {
    if ((await changeProvince({ id, active: false, notice })).error) return;
    setTyped(undefined);
    onClose();
  }

  return (
    <Dialog
      visible={visible}
      title={active ? t('staffCatalog.provinces.pauseTitle', { name }) : name}
      confirm={{
        label: t(active ? 'staffCatalog.provinces.pause' : 'common.save'),
        busy: isLoading,
        onPress: () => void pause(),
      }}
      onClose={onClose}
    >
      <Field
        multiline
        label={t('staffCatalog.provinces.notice')}
        placeholder={t('staffCatalog.provinces.noticeExample')}
        value={notice}
        onChangeText={setTyped}
        error={noticeError && fieldText(noticeError)}
      />
      {!noticeError && <FailureNotice error={error} />}
    </Dialog>
  );
}
