import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {MAX_LAYER_COUNT} from '../../../../domain/mixes/mix';
import {fitTitleVariant, sizes} from '../../../../theme';
import IconButton from '../../../UI/IconButton';
import Typography from '../../../UI/Typography';
import PlayPauseButton from '../../Playback/PlayPauseButton';
import styles from './styles';

interface MixerTitleProps {
  title: string;
  layerCount: number;
  /** Absent until the mix is saved. */
  onRename?(): void;
}

export default function MixerTitle({
  title,
  layerCount,
  onRename,
}: MixerTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.name}>
          <Typography
            variant={fitTitleVariant(title, 'title')}
            role="heading"
            numberOfLines={3}
            style={styles.title}>
            {title}
          </Typography>
          {onRename && (
            <IconButton
              label="Rename mix"
              icon={Pencil}
              variant="plain"
              onPress={onRename}
            />
          )}
        </View>
        <Typography variant="caption" color="textSecondary">
          {`${layerCount} of ${MAX_LAYER_COUNT} layers`}
        </Typography>
      </View>
      {layerCount > 0 && <PlayPauseButton diameter={sizes.button} />}
    </View>
  );
}
