import { LIMITS } from '@jabita/core/limits';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { LinkCard } from '../../components/ui/LinkCard';
import { Sheet } from '../../components/ui/Sheet';
import { useWording } from '../../i18n/wording';
import { profileChanged } from '../../store/edits';
import { useAppDispatch } from '../../store/store';

export function NameCard({ name }: { name: string }): ReactNode {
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
        <Field
          label={t('account.name')}
          value={draft ?? name}
          onChangeText={setDraft}
          onSubmitEditing={save}
          maxLength={LIMITS.nameChars}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
        <Button label={t('common.save')} onPress={save} />
      </Sheet>
    </>
  );
}
