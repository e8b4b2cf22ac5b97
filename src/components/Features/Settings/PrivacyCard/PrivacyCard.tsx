import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {View} from 'react-native';
import Card from '../../../UI/Card';
import IconBadge from '../../../UI/IconBadge';
import Typography from '../../../UI/Typography';
import styles from './styles';

export default function PrivacyCard() {
  return (
    <Card style={styles.card}>
      <IconBadge icon={ShieldCheck} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong" role="heading">
          No data leaves this device
        </Typography>
        <Typography variant="caption" color="textSecondary">
          No account, no analytics. The app goes online only to download sounds.
        </Typography>
      </View>
    </Card>
  );
}
