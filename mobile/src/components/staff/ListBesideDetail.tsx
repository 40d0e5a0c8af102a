import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasRoomBeside } from '../../hooks/use-has-room-beside';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { size } from '../../theme/tokens';

interface Props {
  list: ReactNode;
  /** Shown only where `useHasRoomBeside` says that it fits. */
  detail: ReactNode;
  /** For unsaved work: where only one side fits, as when a tablet is turned, the detail stays. */
  holdsDetail?: boolean;
}

/** Each side is a `Screen` of its own. */
export function ListBesideDetail({ list, detail, holdsDetail }: Props): ReactNode {
  const styles = useStyles();
  const hasRoom = useHasRoomBeside();
  return (
    <View style={styles.panes}>
      <View style={hasRoom ? styles.list : [layout.fill, holdsDetail && styles.hidden]}>
        {list}
      </View>
      {(hasRoom || holdsDetail) && <View style={layout.fill}>{detail}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  hidden: { display: 'none' },
  list: { width: size.pane, borderRightWidth: 1, borderRightColor: colors.border },
}));
