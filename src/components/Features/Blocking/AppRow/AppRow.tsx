import Check from 'lucide-react-native/icons/check';
import {Image, View} from 'react-native';
import type {InstalledApp} from '../../../../domain/blocking/appSelection';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectPackageNames} from '../../../../redux/selectors/blocking';
import {appToggled} from '../../../../redux/slice/blockingSlice';
import {sizes} from '../../../../theme';
import Icon from '../../../UI/Icon';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface AppRowProps {
  app: InstalledApp;
}

export default function AppRow({app}: AppRowProps) {
  const dispatch = useAppDispatch();
  const isChecked = useAppSelector(state =>
    selectPackageNames(state).includes(app.packageName),
  );
  return (
    <TapTarget
      label={app.label}
      role="checkbox"
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => dispatch(appToggled(app.packageName))}>
      <Image aria-hidden source={{uri: app.iconUri}} style={styles.icon} />
      <Typography numberOfLines={2} style={styles.label}>
        {app.label}
      </Typography>
      <View style={[styles.checkbox, isChecked && styles.checked]}>
        {isChecked && (
          <Icon icon={Check} size={sizes.iconSmall} color="textOnPrimary" />
        )}
      </View>
    </TapTarget>
  );
}
