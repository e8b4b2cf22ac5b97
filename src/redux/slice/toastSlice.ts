import {
  createSlice,
  nanoid,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type routes from '../../constants/routes';

export interface Toast {
  message: string;
  button?:
    | {label: string; action: UnknownAction}
    | {label: string; route: typeof routes.SETTINGS};
}

interface ToastState {
  current: (Toast & {id: string}) | null;
  /** A sheet is a separate window, so an open one shows the toast itself. */
  openSheetIds: string[];
}

const initialState: ToastState = {current: null, openSheetIds: []};

const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: (toast: Toast) => ({payload: {...toast, id: nanoid()}}),
      reducer(state, {payload}: PayloadAction<Toast & {id: string}>) {
        state.current = payload;
      },
    },
    toastDismissed(state) {
      state.current = null;
    },
    sheetOpened(state, {payload: sheetId}: PayloadAction<string>) {
      state.openSheetIds.push(sheetId);
    },
    sheetClosed(state, {payload: sheetId}: PayloadAction<string>) {
      state.openSheetIds = state.openSheetIds.filter(id => id !== sheetId);
    },
  },
});

export const {toastShown, toastDismissed, sheetOpened, sheetClosed} =
  toastSlice.actions;
export default toastSlice.reducer;
