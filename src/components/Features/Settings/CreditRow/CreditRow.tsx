import {View} from 'react-native';
import {getSound} from '../../../../domain/library/catalog';
import type {Credit} from '../../../../domain/settings/credits';
import {sizes} from '../../../../theme';
import Thumbnail from '../../../UI/Thumbnail';
import Typography from '../../../UI/Typography';
import BrowserLink from '../BrowserLink';
import styles from './styles';

interface CreditRowProps {
  credit: Credit;
}

export default function CreditRow({credit}: CreditRowProps) {
  const {work, author, licence, licenceUrl, sourceUrl, soundIds = []} = credit;
  const [artworkId] = soundIds;
  const soundTitles = soundIds.map(soundId => getSound(soundId).title);
  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <View style={styles.header}>
          {artworkId !== undefined && (
            <Thumbnail artworkId={artworkId} size={sizes.touchTarget} />
          )}
          <View style={styles.texts}>
            <Typography variant="bodyStrong">{work}</Typography>
            <Typography variant="caption">{author}</Typography>
          </View>
        </View>
        {soundTitles.length > 0 && (
          <Typography variant="caption" color="textSecondary">
            Modified for {soundTitles.join(', ')}
          </Typography>
        )}
      </View>
      <View style={styles.links}>
        <BrowserLink
          title={licence}
          label={`${licence}, licence of ${work}`}
          url={licenceUrl}
        />
        {sourceUrl !== undefined && (
          <BrowserLink
            title="Source"
            label={`Source of ${work}`}
            url={sourceUrl}
          />
        )}
      </View>
    </View>
  );
}
