import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  LIBRARY_CATEGORIES,
  type LibraryCategory,
} from '../../domain/library/categories';

export const storedSettingsSchema = v.object({
  viewMode: v.picklist(['list', 'tile']),
  expandedCategories: v.array(v.picklist(LIBRARY_CATEGORIES)),
  cellularDownloads: v.boolean(),
  allowsOtherAudio: v.boolean(),
});
type SettingsState = v.InferOutput<typeof storedSettingsSchema>;
export type ViewMode = SettingsState['viewMode'];

const initialState: SettingsState = {
  viewMode: 'list',
  expandedCategories: [...LIBRARY_CATEGORIES],
  cellularDownloads: false,
  allowsOtherAudio: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    viewModeChanged(state, {payload}: PayloadAction<ViewMode>) {
      state.viewMode = payload;
    },
    categoryToggled(
      state,
      {payload: category}: PayloadAction<LibraryCategory>,
    ) {
      state.expandedCategories = state.expandedCategories.includes(category)
        ? state.expandedCategories.filter(other => other !== category)
        : [...state.expandedCategories, category];
    },
    allCategoriesExpanded(state) {
      state.expandedCategories = [...LIBRARY_CATEGORIES];
    },
    allCategoriesCollapsed(state) {
      state.expandedCategories = [];
    },
    cellularDownloadsChanged(state, {payload}: PayloadAction<boolean>) {
      state.cellularDownloads = payload;
    },
    allowsOtherAudioChanged(state, {payload}: PayloadAction<boolean>) {
      state.allowsOtherAudio = payload;
    },
  },
});

export const {
  viewModeChanged,
  categoryToggled,
  allCategoriesExpanded,
  allCategoriesCollapsed,
  cellularDownloadsChanged,
  allowsOtherAudioChanged,
} = settingsSlice.actions;
export default settingsSlice.reducer;
