import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {SOUNDS} from '../../domain/library/catalog';
import {
  LIBRARY_CATEGORIES,
  type LibraryCategory,
} from '../../domain/library/categories';
import type {PlaybackItem} from '../../domain/playback/playbackItem';
import type {RootState} from '../store';
import {
  selectAvailableSources,
  selectCompletedDownloads,
  selectIsOffline,
} from './downloads';
import {selectMixes} from './mixes';

export type LibraryRow = {key: string} & (
  | {
      type: 'header';
      category: LibraryCategory;
      itemCount: number;
      isExpanded: boolean;
    }
  | {type: 'items'; items: PlaybackItem[]}
  | {type: 'noDownloads'}
  | {type: 'noMixes'}
  | {type: 'newMix'}
);

export const selectViewMode = (state: RootState) => state.settings.viewMode;

const selectExpandedCategories = (state: RootState) =>
  state.settings.expandedCategories;

export const selectAreAllExpanded = (state: RootState) =>
  LIBRARY_CATEGORIES.every(category =>
    selectExpandedCategories(state).includes(category),
  );

// Keeps its reference while other downloads change state, so the list does not re-render.
const selectDownloadedSoundIds = createSelector(
  [selectCompletedDownloads],
  downloads => downloads.map(({soundId}) => soundId),
  {
    memoizeOptions: {resultEqualityCheck: shallowEqual},
  },
);

function createItemRows(
  category: LibraryCategory,
  items: PlaybackItem[],
  columnCount: number,
): LibraryRow[] {
  return Array.from(
    {length: Math.ceil(items.length / columnCount)},
    (_, rowIndex) => {
      const rowItems = items.slice(
        rowIndex * columnCount,
        (rowIndex + 1) * columnCount,
      );
      return {
        type: 'items',
        key: `${category}/${rowItems[0]?.id}`,
        items: rowItems,
      };
    },
  );
}

/** The Library flattened for one virtualized list. */
export const selectLibraryRows = createSelector(
  [
    selectViewMode,
    selectExpandedCategories,
    selectDownloadedSoundIds,
    selectMixes,
  ],
  (viewMode, expandedCategories, downloadedSoundIds, mixes) => {
    function listItems(category: LibraryCategory): PlaybackItem[] {
      if (category === 'mixes') {
        return mixes.map(({id}) => ({type: 'mix', id}));
      }
      return SOUNDS.filter(sound =>
        category === 'downloads'
          ? downloadedSoundIds.includes(sound.id)
          : sound.category === category,
      ).map(({id}) => ({type: 'sound', id}));
    }

    return LIBRARY_CATEGORIES.flatMap(category => {
      const items = listItems(category);
      const isExpanded = expandedCategories.includes(category);
      const rows: LibraryRow[] = [
        {
          type: 'header',
          key: category,
          category,
          itemCount: items.length,
          isExpanded,
        },
      ];
      if (!isExpanded) {
        return rows;
      }
      if (category === 'mixes') {
        rows.push({
          type: items.length > 0 ? 'newMix' : 'noMixes',
          key: 'newMix',
        });
      } else if (category === 'downloads' && items.length === 0) {
        rows.push({type: 'noDownloads', key: 'noDownloads'});
      }
      return rows.concat(
        createItemRows(category, items, viewMode === 'tile' ? 2 : 1),
      );
    });
  },
);

export const selectIsUnavailableOffline = (state: RootState, soundId: string) =>
  selectIsOffline(state) && !selectAvailableSources(state).has(soundId);
