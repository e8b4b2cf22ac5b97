import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {View} from 'react-native';
import routes from '../../../../constants/routes';
import {BUNDLED_SOUNDS} from '../../../../domain/library/catalog';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectSleepTimer} from '../../../../redux/selectors/playback';
import {playItem} from '../../../../redux/thunks/playback';
import PillButton from '../../../UI/PillButton';
import TapTarget from '../../../UI/TapTarget';
import Thumbnail from '../../../UI/Thumbnail';
import Typography from '../../../UI/Typography';
import SleepTimerChip from '../../SleepTimer/SleepTimerChip';
import styles from './styles';

export default function SoundPrompt() {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const hasSleepTimer = useAppSelector(
    state => selectSleepTimer(state) !== null,
  );

  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <Typography variant="display" role="heading" isCentered>
          Pick a sound
        </Typography>
        <Typography variant="paragraph" color="textSecondary" isCentered>
          One tap and it plays, even offline.
        </Typography>
      </View>
      <View style={styles.sounds}>
        {BUNDLED_SOUNDS.map(({id, title}) => (
          <TapTarget
            key={id}
            label={title}
            onPress={() => dispatch(playItem({type: 'sound', id}))}
            style={styles.sound}>
            <Thumbnail artworkId={id} isRound style={styles.thumbnail} />
            <Typography variant="caption" maxFontSizeMultiplier={1.3}>
              {title.replace(' noise', '')}
            </Typography>
          </TapTarget>
        ))}
      </View>
      <PillButton
        title="Browse the Library"
        icon={LayoutGrid}
        onPress={() => openTab(routes.LIBRARY)}
      />
      {hasSleepTimer && <SleepTimerChip />}
    </View>
  );
}
