import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useAppSelector} from '../redux/hooks';
import {selectIsAlarmRinging} from '../redux/selectors/alarms';

/** Holds back the closing of a screen with unsaved changes until the user has answered. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] =
    useState<NavigationAction | null>(null);
  const hasLeftRef = useRef(false);
  const isCovered = useAppSelector(
    state => state.toast.openSheetIds.length > 0 || selectIsAlarmRinging(state),
  );

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (hasLeftRef.current) {
      navigation.dispatch(data.action);
    } else if (!isCovered) {
      // A link can arrive while a sheet is open, and iOS cannot present a second one beside it.
      setPreventedAction(data.action);
    }
  });

  return {
    isConfirming: preventedAction !== null,
    cancelLeaving: () => setPreventedAction(null),
    /** Closes the screen once, unless `finish` returns false. A second tap does nothing. */
    leaveScreen(finish?: () => unknown) {
      if (hasLeftRef.current || finish?.() === false) {
        return;
      }
      hasLeftRef.current = true;
      setPreventedAction(null);
      if (preventedAction) {
        navigation.dispatch(preventedAction);
      } else {
        navigation.goBack();
      }
    },
  };
}
