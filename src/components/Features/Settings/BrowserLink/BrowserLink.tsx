import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {Linking} from 'react-native';
import {useAppDispatch} from '../../../../redux/hooks';
import {toastShown} from '../../../../redux/slice/toastSlice';
import {sizes} from '../../../../theme';
import Icon from '../../../UI/Icon';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface BrowserLinkProps {
  title: string;
  label: string;
  url: string;
}

export default function BrowserLink({title, label, url}: BrowserLinkProps) {
  const dispatch = useAppDispatch();

  function openLink() {
    Linking.openURL(url).catch(() =>
      dispatch(toastShown({message: `No browser could open ${url}`})),
    );
  }

  return (
    <TapTarget label={label} role="link" onPress={openLink} style={styles.link}>
      <Typography variant="label" color="accent" style={styles.title}>
        {title}
      </Typography>
      <Icon icon={ArrowUpRight} size={sizes.iconSmall} color="accent" />
    </TapTarget>
  );
}
