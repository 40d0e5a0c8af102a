import { useState, type ReactNode } from 'react';
import { NameField } from '../../components/account/NameField';
import { Button } from '../../components/ui/Button';
import { LinkCard } from '../../components/ui/LinkCard';
import { Sheet } from '../../components/ui/Sheet';
import { useWording } from '../../i18n/wording';
import { profileChanged } from '../../store/edits';
import { useAppDispatch } from '../../store/store';

export function NameEditor({ name }: { name: string }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  // Outlasts the sheet, so that a stray tap beside it loses nothing.
  const [draft, setDraft] = useState<string>();

  function save(): void {
    if (draft !== undefined) dispatch(profileChanged({ displayName: draft.trim() }));
    setDraft(undefined);
    setIsEditing(false);
  }

  return (
    <>
      <LinkCard
        icon="person"
        title={name || t('account.addName')}
        detail={t(name ? 'account.changeName' : 'account.nameHint')}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        title={t('account.nameQuestion')}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      >
        <NameField autoFocus value={draft ?? name} onChangeText={setDraft} onSubmitEditing={save} />
        <Button label={t('common.save')} onPress={save} />
      </Sheet>
    </>
  );
}
