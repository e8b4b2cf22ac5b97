import {useState} from 'react';
import {formatAlarmWarning} from '../../../../domain/alarms/alarmFormat';
import {
  formatFileSize,
  getTotalSizeBytes,
} from '../../../../domain/downloads/format';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAlarmNamesUsingSounds} from '../../../../redux/selectors/alarms';
import {selectCompletedDownloads} from '../../../../redux/selectors/downloads';
import {removeAllDownloads} from '../../../../redux/thunks/downloads';
import ConfirmationSheet from '../../../Modals/ConfirmationSheet';
import FormRow from '../../../UI/FormRow';

export default function RemoveAllDownloadsRow() {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const downloads = useAppSelector(selectCompletedDownloads);
  const alarmWarning = useAppSelector(state =>
    formatAlarmWarning(
      selectAlarmNamesUsingSounds(
        state,
        downloads.map(({soundId}) => soundId),
      ),
    ),
  );
  const summary = `This frees ${formatFileSize(getTotalSizeBytes(downloads))}. Your mixes stay, and you can download their sounds again.`;

  function confirmRemoval() {
    setIsConfirming(false);
    dispatch(removeAllDownloads());
  }

  return (
    <>
      <FormRow
        title="Remove all downloads"
        isDestructive
        isDisabled={downloads.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Remove all downloads?"
        message={alarmWarning ? `${summary}\n\n${alarmWarning}` : summary}
        buttons={[
          {title: 'Remove all', isDestructive: true, onPress: confirmRemoval},
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
