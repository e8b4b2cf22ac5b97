import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {View} from 'react-native';
import {useVolumeControl} from '../../../../hooks/useVolumeControl';
import {useAppSelector} from '../../../../redux/hooks';
import Icon from '../../../UI/Icon';
import RangeSlider from '../../../UI/RangeSlider';
import styles from './styles';

export default function MasterVolume() {
  const masterVolume = useAppSelector(state => state.playback.masterVolume);
  const {sliderProps} = useVolumeControl(null, masterVolume);
  return (
    <View style={styles.row}>
      <Icon icon={Volume1} color="textSecondary" />
      <View style={styles.slider}>
        <RangeSlider label="Volume" {...sliderProps} />
      </View>
      <Icon icon={Volume2} color="textSecondary" />
    </View>
  );
}
