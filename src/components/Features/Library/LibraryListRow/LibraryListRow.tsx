import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {View} from 'react-native';
import routes from '../../../../constants/routes';
import type {PlaybackItem} from '../../../../domain/playback/playbackItem';
import type {LibraryRow} from '../../../../redux/selectors/library';
import Card from '../../../UI/Card';
import EmptyState from '../../../UI/EmptyState';
import PillButton from '../../../UI/PillButton';
import CategoryHeader from '../CategoryHeader';
import MixItem from '../MixItem';
import SoundItem from '../SoundItem';
import styles from './styles';

interface LibraryListRowProps {
  row: LibraryRow;
  isTileView: boolean;
  onOpenOptions(item: PlaybackItem): void;
}

export default function LibraryListRow({
  row,
  isTileView,
  onOpenOptions,
}: LibraryListRowProps) {
  const navigation = useNavigation();
  const newMixButton = {
    title: 'New mix',
    icon: Plus,
    onPress: () => navigation.navigate(routes.MIXER, {isNew: true}),
  };

  switch (row.type) {
    case 'header':
      return (
        <CategoryHeader
          category={row.category}
          itemCount={row.itemCount}
          isExpanded={row.isExpanded}
        />
      );
    case 'items':
      return (
        <View style={isTileView && styles.tiles}>
          {row.items.map(({type, id}) => (
            <View key={id} style={isTileView && styles.column}>
              {type === 'sound' ? (
                <SoundItem soundId={id} onOpenOptions={onOpenOptions} />
              ) : (
                <MixItem mixId={id} onOpenOptions={onOpenOptions} />
              )}
            </View>
          ))}
          {isTileView && row.items.length === 1 && (
            <View style={styles.column} />
          )}
        </View>
      );
    case 'noDownloads':
      return (
        <Card style={styles.block}>
          <EmptyState
            icon={CloudDownload}
            title="No downloads yet"
            message="Tap the cloud beside a sound to keep it for offline listening."
          />
        </Card>
      );
    case 'noMixes':
      return (
        <Card style={styles.block}>
          <EmptyState
            icon={SlidersHorizontal}
            title="Make your first mix"
            message="Layer up to five sounds, each at its own volume."
            button={newMixButton}
          />
        </Card>
      );
    case 'newMix':
      return (
        <PillButton variant="outline" style={styles.block} {...newMixButton} />
      );
  }
}
