import CloudOff from 'lucide-react-native/icons/cloud-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import {useCallback, useState} from 'react';
import {View, type ListRenderItemInfo} from 'react-native';
import Animated from 'react-native-reanimated';
import ItemOptionsSheet from '../../../components/Features/Library/ItemOptionsSheet';
import LibraryListRow from '../../../components/Features/Library/LibraryListRow';
import MiniPlayer from '../../../components/Features/Playback/MiniPlayer';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import TabHeader from '../../../components/layout/TabHeader';
import Banner from '../../../components/UI/Banner';
import IconButton from '../../../components/UI/IconButton';
import PillButton from '../../../components/UI/PillButton';
import type {PlaybackItem} from '../../../domain/playback/playbackItem';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectIsOffline} from '../../../redux/selectors/downloads';
import {
  selectAreAllExpanded,
  selectLibraryRows,
  selectViewMode,
  type LibraryRow,
} from '../../../redux/selectors/library';
import {
  allCategoriesCollapsed,
  allCategoriesExpanded,
  viewModeChanged,
} from '../../../redux/slice/settingsSlice';
import {motion} from '../../../theme/motion';
import styles from './styles';

export default function Library() {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectLibraryRows);
  const viewMode = useAppSelector(selectViewMode);
  const areAllExpanded = useAppSelector(selectAreAllExpanded);
  const isOffline = useAppSelector(selectIsOffline);
  const [optionsItem, setOptionsItem] = useState<PlaybackItem | null>(null);
  const isTileView = viewMode === 'tile';

  const renderRow = useCallback(
    ({item: row}: ListRenderItemInfo<LibraryRow>) => (
      <LibraryListRow
        row={row}
        isTileView={isTileView}
        onOpenOptions={setOptionsItem}
      />
    ),
    [isTileView],
  );

  return (
    <ScreenFrame extendsToBottom>
      <TabHeader title="Library">
        <PillButton
          title={areAllExpanded ? 'Collapse all' : 'Expand all'}
          size="chip"
          variant="secondary"
          onPress={() =>
            dispatch(
              areAllExpanded
                ? allCategoriesCollapsed()
                : allCategoriesExpanded(),
            )
          }
        />
        <IconButton
          label={isTileView ? 'List view' : 'Tile view'}
          icon={isTileView ? List : LayoutGrid}
          onPress={() =>
            dispatch(viewModeChanged(isTileView ? 'list' : 'tile'))
          }
        />
      </TabHeader>
      {isOffline && (
        <View style={styles.banner}>
          <Banner
            icon={CloudOff}
            message="You’re offline. Downloaded sounds still play."
          />
        </View>
      )}
      <Animated.FlatList
        key={viewMode}
        testID="Library list"
        data={rows}
        renderItem={renderRow}
        initialNumToRender={isTileView ? 6 : 12}
        maxToRenderPerBatch={4}
        windowSize={7}
        itemLayoutAnimation={motion.rowMove}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <MiniPlayer />
      <ItemOptionsSheet
        item={optionsItem}
        onClose={() => setOptionsItem(null)}
      />
    </ScreenFrame>
  );
}
