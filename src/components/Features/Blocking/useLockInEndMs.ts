import {getBlockEndMs, planLockIn} from '../../../domain/blocking/block';
import {MINUTE_MS} from '../../../domain/time/units';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../redux/hooks';
import {selectBlockOptions} from '../../../redux/selectors/blocking';

/** When a block that is locked in now would end. */
export function useLockInEndMs(): number {
  const nowMs = useNow(MINUTE_MS);
  return useAppSelector(state =>
    getBlockEndMs(
      planLockIn(selectBlockOptions(state), state.focus, nowMs).schedule,
    ),
  );
}
