import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectHasUnsavedMixChanges} from '../../../../redux/selectors/playback';
import type {AppThunk} from '../../../../redux/store';
import {saveMixChanges} from '../../../../redux/thunks/mixes';
import {discardDraft} from '../../../../redux/thunks/playback';
import ConfirmationSheet from '../../../Modals/ConfirmationSheet';

/** Asks before the screen closes with unsaved changes to a saved mix. */
export default function UnsavedMixGuard() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedMixChanges);
  const [preventedAction, setPreventedAction] =
    useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setPreventedAction(data.action),
  );

  function resolveAndLeave(resolution: AppThunk) {
    dispatch(resolution);
    setPreventedAction(null);
    if (preventedAction) {
      navigation.dispatch(preventedAction);
    }
  }

  return (
    <ConfirmationSheet
      isOpen={preventedAction !== null}
      title="Keep your changes?"
      message="You changed this mix since you last saved it."
      buttons={[
        {
          title: 'Save changes',
          onPress: () => resolveAndLeave(saveMixChanges()),
        },
        {
          title: 'Discard changes',
          isDestructive: true,
          onPress: () => resolveAndLeave(discardDraft()),
        },
      ]}
      cancelTitle="Keep editing"
      onClose={() => setPreventedAction(null)}
    />
  );
}
