import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { usePhotoQuery } from '../../store/orders-api';
import { themedStyles } from '../../theme/theme';
import { radius, size } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

const NEVER_CHANGES = { refetchOnMountOrArgChange: false, refetchOnFocus: false };

export function DeliveryPhoto({ url }: { url: string }): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { data: source, isError, refetch } = usePhotoQuery(url, NEVER_CHANGES);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);

  if (isError && !source) {
    return (
      <Notice
        text={t('order.photoFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {source !== undefined && (
        <Image
          source={source}
          cachePolicy="none"
          accessibilityLabel={t('order.event.photo')}
          onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    maxWidth: size.dialog,
    borderRadius: radius.picture,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
