import {useLeaveConfirmation} from '../../../../hooks/useLeaveConfirmation';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectHasUnsavedMixChanges} from '../../../../redux/selectors/playback';
import {saveMixChanges} from '../../../../redux/thunks/mixes';
import {discardDraft} from '../../../../redux/thunks/playback';
import ConfirmationSheet from '../../../Modals/ConfirmationSheet';

/** Asks before the screen closes with unsaved changes to a saved mix. */
export default function UnsavedMixGuard() {
  const dispatch = useAppDispatch();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedMixChanges);
  const {isConfirming, cancelLeaving, leaveScreen} =
    useLeaveConfirmation(hasUnsavedChanges);

  return (
    <ConfirmationSheet
      isOpen={isConfirming}
      title="Keep your changes?"
      message="You changed this mix since you last saved it."
      buttons={[
        {
          title: 'Save changes',
          onPress: () => leaveScreen(() => dispatch(saveMixChanges())),
        },
        {
          title: 'Discard changes',
          isDestructive: true,
          onPress: () => leaveScreen(() => dispatch(discardDraft())),
        },
      ]}
      cancelTitle="Keep editing"
      onClose={cancelLeaving}
    />
  );
}
