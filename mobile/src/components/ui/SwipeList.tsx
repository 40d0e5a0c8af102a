import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useWording } from '../../i18n/wording';
import { pageContent } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { pictureSize, radius } from '../../theme/tokens';
import { IconButton } from './IconButton';

const REVEALED = pictureSize.xl;

interface Props<Item> {
  items: Item[];
  keyOf(item: Item): string;
  /** An opaque card, with a visible delete button of its own for those who do not swipe. */
  renderItem(item: Item): ReactNode;
  onDelete(item: Item): void;
  footer?: ReactElement;
}

export function SwipeList<Item>({
  items,
  keyOf,
  renderItem,
  onDelete,
  footer,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <SwipeListView
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      renderHiddenItem={({ item }, rows) => (
        <View style={styles.behind} aria-hidden>
          <IconButton
            icon="trash"
            color="danger"
            label={t('common.delete')}
            tabIndex={-1}
            style={styles.delete}
            onPress={() => {
              rows[keyOf(item)]?.closeRow();
              onDelete(item);
            }}
          />
        </View>
      )}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      rightOpenValue={-REVEALED}
      disableRightSwipe
      // Measured only once, the red would stick out from under a row that has since shrunk.
      recalculateHiddenLayout
      // The end of a mouse drag counts as a press.
      closeOnRowPress={false}
      ListFooterComponent={footer}
      contentContainerStyle={pageContent}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  // A mouse drag over text would select it, which ends the swipe.
  row: { userSelect: 'none' } as ViewStyle,
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    margin: 1,
    borderRadius: radius.card,
    backgroundColor: colors.dangerWash,
  },
  delete: { flex: 1, width: REVEALED },
}));
