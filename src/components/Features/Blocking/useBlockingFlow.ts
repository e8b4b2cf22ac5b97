import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  selectBlockingPlatform,
  selectBlockOptions,
} from '../../../redux/selectors/blocking';
import {
  accessRequested,
  appListRequested,
  appPickerRequested,
} from '../../../redux/slice/blockingSlice';
import {lockIn} from '../../../redux/thunks/blocking';

/** `overview` shows the permissions, the options or the running block, whichever applies. */
type BlockingPage = 'overview' | 'apps' | 'confirmation';

export type BlockingFlow = ReturnType<typeof useBlockingFlow>;

/** The page of the sheet, and the steps that the card and the sheet share. */
export function useBlockingFlow() {
  const dispatch = useAppDispatch();
  const platform = useAppSelector(selectBlockingPlatform);
  const {intensity} = useAppSelector(selectBlockOptions);
  const [page, setPage] = useState<BlockingPage | null>(null);

  function confirmLockIn() {
    setPage(null);
    dispatch(lockIn());
  }

  return {
    page,
    openOverview: () => setPage('overview'),
    closeSheet: () => setPage(null),
    confirmLockIn,
    requestLockIn() {
      if (intensity === 'locked') {
        setPage('confirmation');
      } else {
        confirmLockIn();
      }
    },
    // Android's permissions are explained before its Settings open.
    requestAccess() {
      if (platform === 'ios') {
        dispatch(accessRequested());
      } else {
        setPage('overview');
      }
    },
    chooseApps() {
      if (platform === 'ios') {
        dispatch(appPickerRequested());
      } else {
        dispatch(appListRequested());
        setPage('apps');
      }
    },
  };
}
