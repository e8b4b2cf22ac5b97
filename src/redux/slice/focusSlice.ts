import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  getSelectedCount,
  type AppSelection,
} from '../../domain/blocking/appSelection';
import {
  blockSessionSchema,
  getFocusSchedule,
  isBlockActive,
  isBlockLocked,
  isPomodoroLocked,
  planLockIn,
  type BlockOptions,
} from '../../domain/blocking/block';
import {
  isSameItem,
  playbackItemSchema,
  type PlaybackItem,
} from '../../domain/playback/playbackItem';
import {
  DEFAULT_DURATIONS,
  durationsSchema,
  type PomodoroDurations,
} from '../../domain/pomodoro/durations';
import {
  getDayStartMs,
  listElapsedFocusWindows,
} from '../../domain/pomodoro/focusedTime';
import {
  createSession,
  isSessionActive,
  pauseSession,
  resumeSession,
  sessionSchema,
  skipPhase,
  type PomodoroSession,
} from '../../domain/pomodoro/session';
import {timeWindowSchema} from '../../domain/time/timeWindowSchema';
import {timeAdvanced} from './appSlice';
import {
  blockEnforced,
  enforcementFailed,
  selectionVoided,
} from './blockingSlice';
import {mixDeleted} from './mixesSlice';
import {isFocusSoundOverride} from './playbackSlice';

/** The session and the block share a reducer because each constrains the other. */
export const storedFocusSchema = v.object({
  durations: durationsSchema,
  focusItem: v.nullable(playbackItemSchema),
  session: v.nullable(sessionSchema),
  /** Focus time before the session's latest change. */
  focusLog: v.array(timeWindowSchema),
  isFocusSoundOverridden: v.boolean(),
  block: v.nullable(blockSessionSchema),
});
export type FocusState = v.InferOutput<typeof storedFocusSchema>;

type TimedAction<Payload = unknown> = PayloadAction<Payload & {nowMs: number}>;

const initialState: FocusState = {
  durations: DEFAULT_DURATIONS,
  focusItem: null,
  session: null,
  focusLog: [],
  isFocusSoundOverridden: false,
  block: null,
};

function removeEndedBlock(state: FocusState, nowMs: number) {
  if (!isBlockActive(state.block, nowMs)) {
    state.block = null;
  }
}

/** Every change of the session goes through here, so none can move a Locked block. */
function replaceSession(
  state: FocusState,
  session: PomodoroSession | null,
  nowMs: number,
) {
  if (session === state.session || isPomodoroLocked(state.block, nowMs)) {
    return;
  }
  if (state.session) {
    state.focusLog.push(...listElapsedFocusWindows(state.session, nowMs));
  }
  if (session?.startedAt !== state.session?.startedAt) {
    const dayStartMs = getDayStartMs(nowMs);
    state.focusLog = state.focusLog.filter(({endMs}) => endMs > dayStartMs);
    state.isFocusSoundOverridden = false;
  }
  state.session = session;

  const {block} = state;
  if (isBlockActive(block, nowMs) && block.mode === 'focusPhases') {
    Object.assign(block, getFocusSchedule(session, block.intensity, nowMs));
  }
  removeEndedBlock(state, nowMs);
}

function createSessionReducer(
  changeSession: (session: PomodoroSession, nowMs: number) => PomodoroSession,
) {
  return (state: FocusState, {payload: {nowMs}}: TimedAction) => {
    if (state.session) {
      replaceSession(state, changeSession(state.session, nowMs), nowMs);
    }
  };
}

const focusSlice = createSlice({
  name: 'focus',
  initialState,
  reducers: {
    durationsChanged(
      state,
      {payload}: PayloadAction<Partial<PomodoroDurations>>,
    ) {
      const durations = {...state.durations, ...payload};
      if (v.is(durationsSchema, durations)) {
        state.durations = durations;
      }
    },
    focusItemChosen(state, {payload}: PayloadAction<PlaybackItem | null>) {
      state.focusItem = payload;
      state.isFocusSoundOverridden = false;
    },
    sessionStarted(state, {payload: {nowMs}}: TimedAction) {
      if (!isSessionActive(state.session, nowMs)) {
        replaceSession(state, createSession(state.durations, nowMs), nowMs);
      }
    },
    sessionPaused: createSessionReducer(pauseSession),
    sessionResumed: createSessionReducer(resumeSession),
    phaseSkipped: createSessionReducer(skipPhase),
    sessionStopped(state, {payload: {nowMs}}: TimedAction) {
      replaceSession(state, null, nowMs);
    },
    blockStarted(
      state,
      {
        payload: {id, options, selection, nowMs},
      }: TimedAction<{
        id: string;
        options: BlockOptions;
        selection: AppSelection;
      }>,
    ) {
      if (
        isBlockActive(state.block, nowMs) ||
        getSelectedCount(selection) === 0
      ) {
        return;
      }
      const {session, schedule} = planLockIn(options, state, nowMs);
      replaceSession(state, session, nowMs);
      state.block = {
        id,
        intensity: options.intensity,
        mode: options.mode,
        selection,
        ...schedule,
        isConfirmed: false,
        isSelectionVoid: false,
      };
    },
    blockStopped(state, {payload: {nowMs}}: TimedAction) {
      if (!isBlockLocked(state.block, nowMs)) {
        state.block = null;
      }
    },
    voidSelectionReplaced({block}, {payload}: PayloadAction<AppSelection>) {
      if (block?.isSelectionVoid) {
        block.selection = payload;
        block.isSelectionVoid = false;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timeAdvanced, (state, {payload}) =>
        removeEndedBlock(state, payload.nowMs),
      )
      .addCase(blockEnforced, ({block}, {payload: blockId}) => {
        if (block?.id === blockId) {
          block.isConfirmed = true;
        }
      })
      .addCase(enforcementFailed, (state, {payload: blockId}) => {
        // A block that never began must not keep the Pomodoro controls locked.
        if (state.block?.id === blockId && !state.block.isConfirmed) {
          state.block = null;
        }
      })
      .addCase(selectionVoided, ({block}) => {
        if (block) {
          block.isSelectionVoid = true;
        }
      })
      .addCase(mixDeleted, (state, {payload: id}) => {
        if (isSameItem(state.focusItem, {type: 'mix', id})) {
          state.focusItem = null;
        }
      })
      .addMatcher(isFocusSoundOverride, state => {
        state.isFocusSoundOverridden = state.session !== null;
      }),
});

export const {
  durationsChanged,
  focusItemChosen,
  sessionStarted,
  sessionPaused,
  sessionResumed,
  phaseSkipped,
  sessionStopped,
  blockStarted,
  blockStopped,
  voidSelectionReplaced,
} = focusSlice.actions;
export default focusSlice.reducer;
