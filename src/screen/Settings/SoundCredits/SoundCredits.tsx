import CreditRow from '../../../components/Features/Settings/CreditRow';
import SettingsPage from '../../../components/Features/Settings/SettingsPage';
import SettingsSection from '../../../components/Features/Settings/SettingsSection';
import Typography from '../../../components/UI/Typography';
import {DESIGN_CREDITS, SOUND_CREDITS} from '../../../domain/settings/credits';
import styles from './styles';

const SECTIONS = [
  {title: 'Recordings and music', credits: SOUND_CREDITS},
  {title: 'Typeface and icons', credits: DESIGN_CREDITS},
];

export default function SoundCredits() {
  return (
    <SettingsPage title="Sound credits">
      <Typography
        variant="paragraph"
        color="textSecondary"
        style={styles.introduction}>
        Many sounds are built on these works, which we cut, filtered, mixed and
        looped. The rest were made for this app.
      </Typography>
      {SECTIONS.map(({title, credits}) => (
        <SettingsSection key={title} title={title}>
          {credits.map(credit => (
            <CreditRow key={credit.work} credit={credit} />
          ))}
        </SettingsSection>
      ))}
    </SettingsPage>
  );
}
