import { LIMITS } from '@jabita/core/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { useWording } from '../../../i18n/wording';
import { selectCourierNote, wished } from '../../../store/checkout';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { space } from '../../../theme/tokens';

export function CourierNote(): ReactNode {
  const { t, fieldText } = useWording();
  const dispatch = useAppDispatch();
  const note = useAppSelector(selectCourierNote);
  const [isOpen, setIsOpen] = useState(note !== '');
  const limit = LIMITS.noteChars;

  if (!isOpen) {
    return (
      <Button
        kind="quiet"
        icon="add"
        label={t('checkout.note')}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      />
    );
  }
  return (
    <Field
      label={t('checkout.note')}
      placeholder={t('checkout.noteExample')}
      hint={note.length >= limit ? fieldText({ code: 'too_long', limit }) : undefined}
      multiline
      autoFocus={note === ''}
      maxLength={limit}
      value={note}
      onChangeText={(courierNote) => dispatch(wished({ courierNote }))}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -space.sm } });
