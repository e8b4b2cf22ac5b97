import {useRetainedValue} from '../../../../hooks/useRetainedValue';
import {useAppDispatch} from '../../../../redux/hooks';
import {chooseFocusItem} from '../../../../redux/thunks/pomodoro';
import Sheet from '../../../Modals/Sheet';
import FocusSettingsForm from '../FocusSettingsForm';
import FocusSoundList from '../FocusSoundList';

/** `settingsSound` is the sound list opened from the settings, to which it returns. */
export type FocusSettingsPage = 'settings' | 'settingsSound' | 'sound';

interface FocusSettingsSheetProps {
  /** Null closes the sheet. */
  page: FocusSettingsPage | null;
  onPageChange(page: FocusSettingsPage | null): void;
}

export default function FocusSettingsSheet({
  page,
  onPageChange,
}: FocusSettingsSheetProps) {
  const dispatch = useAppDispatch();
  const shownPage = useRetainedValue(page);
  const showsSounds = shownPage === 'sound' || shownPage === 'settingsSound';

  return (
    <Sheet
      isOpen={page !== null}
      title={showsSounds ? 'Focus sound' : 'Focus settings'}
      layout={showsSounds ? 'list' : 'form'}
      onClose={() => onPageChange(null)}>
      {showsSounds ? (
        <FocusSoundList
          onChoose={item => {
            dispatch(chooseFocusItem(item));
            onPageChange(page === 'settingsSound' ? 'settings' : null);
          }}
        />
      ) : (
        <FocusSettingsForm
          onChooseSound={() => onPageChange('settingsSound')}
          onDone={() => onPageChange(null)}
        />
      )}
    </Sheet>
  );
}
