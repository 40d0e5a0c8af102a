import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameField } from '../../../components/account/NameField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { chose } from '../../../store/choices';
import { profileChanged } from '../../../store/edits';
import { selectProfile } from '../../../store/profile';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';

export function NameCard(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const isAsking = useAppSelector(
    (state) => selectProfile(state)?.displayName === '' && !state.choices.nameCardDismissed,
  );
  if (!isAsking) return null;

  function save(): void {
    const displayName = typed.trim();
    if (displayName) dispatch(profileChanged({ displayName }));
    else setError(t('fields.required'));
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="strong" role="heading" style={layout.fill}>
          {t('account.nameQuestion')}
        </Text>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('shop.notNow')}
          onPress={() => dispatch(chose({ nameCardDismissed: true }))}
          style={styles.dismiss}
        />
      </Row>
      <Row style={styles.form}>
        <View style={layout.fill}>
          <NameField
            hideLabel
            placeholder={t('account.name')}
            value={typed}
            error={error}
            onChangeText={(text) => {
              setTyped(text);
              setError(undefined);
            }}
            onSubmitEditing={save}
          />
        </View>
        <Button label={t('common.save')} onPress={save} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs },
  dismiss: { marginRight: -space.md },
  form: { alignItems: 'flex-start' },
});
