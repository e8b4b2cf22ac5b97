import Check from 'lucide-react-native/icons/check';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import {View} from 'react-native';
import {
  formatMixCaption,
  OFFLINE_CAPTION,
} from '../../../../domain/library/captions';
import {
  CATEGORY_TITLES,
  createSoundSections,
} from '../../../../domain/library/categories';
import {getArtworkSoundId} from '../../../../domain/mixes/mix';
import {
  isSameItem,
  type PlaybackItem,
} from '../../../../domain/playback/playbackItem';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectAvailableSources,
  selectIsOffline,
} from '../../../../redux/selectors/downloads';
import {selectMixes} from '../../../../redux/selectors/mixes';
import {selectFocusItem} from '../../../../redux/selectors/pomodoro';
import ChoiceList from '../../../Modals/ChoiceList';
import Icon from '../../../UI/Icon';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface FocusSoundListProps {
  onChoose(item: PlaybackItem | null): void;
}

export default function FocusSoundList({onChoose}: FocusSoundListProps) {
  const focusItem = useAppSelector(selectFocusItem);
  const mixes = useAppSelector(selectMixes);
  const sources = useAppSelector(selectAvailableSources);
  const isOffline = useAppSelector(selectIsOffline);
  const missingCaption = isOffline ? OFFLINE_CAPTION : 'Downloads when chosen';

  function describeItem(item: PlaybackItem) {
    return {...item, isSelected: isSameItem(item, focusItem)};
  }

  const mixChoices = mixes.map(mix => ({
    ...describeItem({type: 'mix', id: mix.id}),
    title: mix.name,
    caption: formatMixCaption(mix),
    artworkId: getArtworkSoundId(mix.layers),
  }));
  const soundSections = createSoundSections(({id, title, bundled}) => {
    const availableCaption = bundled ? 'Built in' : 'Downloaded';
    return {
      ...describeItem({type: 'sound', id}),
      title,
      caption: sources.has(id) ? availableCaption : missingCaption,
      artworkId: id,
      isDisabled: isOffline && !sources.has(id),
    };
  });

  return (
    <ChoiceList
      sections={[
        {title: CATEGORY_TITLES.mixes, data: mixChoices},
        ...soundSections,
      ]}
      header={
        <TapTarget
          label="No focus sound"
          aria-selected={!focusItem}
          style={styles.row}
          onPress={() => onChoose(null)}>
          <View style={styles.thumbnail}>
            <Icon icon={VolumeOff} color="textSecondary" />
          </View>
          <View style={styles.texts}>
            <Typography color={focusItem ? 'text' : 'accent'}>None</Typography>
            <Typography variant="caption" color="textSecondary">
              Leaves playback as it is
            </Typography>
          </View>
          {!focusItem && <Icon icon={Check} color="accent" />}
        </TapTarget>
      }
      onChoose={({type, id}) => onChoose({type, id})}
    />
  );
}
