import {useNavigation} from '@react-navigation/native';
import {version} from '../../../../package.json';
import PrivacyCard from '../../../components/Features/Settings/PrivacyCard';
import RemoveAllDownloadsRow from '../../../components/Features/Settings/RemoveAllDownloadsRow';
import SettingsPage from '../../../components/Features/Settings/SettingsPage';
import SettingsSection from '../../../components/Features/Settings/SettingsSection';
import ToggleRow from '../../../components/Features/Settings/ToggleRow';
import FormRow from '../../../components/UI/FormRow';
import RowGroup from '../../../components/UI/RowGroup';
import SegmentedPicker from '../../../components/UI/SegmentedPicker';
import routes from '../../../constants/routes';
import {formatStorageUsed} from '../../../domain/downloads/format';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectCompletedDownloads} from '../../../redux/selectors/downloads';
import {
  cellularDownloadsChanged,
  allowsOtherAudioChanged,
  viewModeChanged,
} from '../../../redux/slice/settingsSlice';

const VIEW_MODE_OPTIONS = [
  {value: 'list', title: 'List'},
  {value: 'tile', title: 'Tiles'},
] as const;

export default function Settings() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const settings = useAppSelector(state => state.settings);
  const downloads = useAppSelector(selectCompletedDownloads);

  return (
    <SettingsPage title="Settings">
      <RowGroup>
        <FormRow title="Library view">
          <SegmentedPicker
            label="Library view"
            options={VIEW_MODE_OPTIONS}
            value={settings.viewMode}
            onChange={viewMode => dispatch(viewModeChanged(viewMode))}
          />
        </FormRow>
        <ToggleRow
          title="Play alongside other apps"
          isOn={settings.allowsOtherAudio}
          onChange={isOn => dispatch(allowsOtherAudioChanged(isOn))}
        />
      </RowGroup>
      <SettingsSection title="Downloads">
        <ToggleRow
          title="Download over mobile data"
          isOn={settings.cellularDownloads}
          onChange={isOn => dispatch(cellularDownloadsChanged(isOn))}
        />
        <FormRow title="Storage used" value={formatStorageUsed(downloads)} />
        <RemoveAllDownloadsRow />
      </SettingsSection>
      <PrivacyCard />
      <RowGroup>
        <FormRow
          title="Sound credits"
          onPress={() => navigation.navigate(routes.SOUND_CREDITS)}
        />
        <FormRow title="Version" value={version} />
      </RowGroup>
    </SettingsPage>
  );
}
