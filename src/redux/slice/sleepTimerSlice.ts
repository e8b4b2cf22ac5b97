import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  createSleepTimer,
  sleepTimerChoiceSchema,
  sleepTimerSchema,
  type SleepTimerChoice,
} from '../../domain/sleepTimer/sleepTimer';

export const storedSleepTimerSchema = v.object({
  timer: v.nullable(sleepTimerSchema),
  lastChoice: sleepTimerChoiceSchema,
});

const initialState: v.InferOutput<typeof storedSleepTimerSchema> = {
  timer: null,
  lastChoice: {durationMin: 30, fadeSec: 300},
};

const sleepTimerSlice = createSlice({
  name: 'sleepTimer',
  initialState,
  reducers: {
    sleepTimerStarted: {
      prepare: (choice: SleepTimerChoice) => ({
        payload: {choice, nowMs: Date.now()},
      }),
      reducer(
        state,
        {payload}: PayloadAction<{choice: SleepTimerChoice; nowMs: number}>,
      ) {
        if (v.is(sleepTimerChoiceSchema, payload.choice)) {
          state.timer = createSleepTimer(payload.choice, payload.nowMs);
          state.lastChoice = payload.choice;
        }
      },
    },
    sleepTimerCancelled(state) {
      state.timer = null;
    },
    sleepTimerExpired(state) {
      state.timer = null;
    },
  },
});

export const {sleepTimerStarted, sleepTimerCancelled, sleepTimerExpired} =
  sleepTimerSlice.actions;
export default sleepTimerSlice.reducer;
