import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {mixSchema, type Mix, type MixLayer} from '../../domain/mixes/mix';
import {normalizeUserText} from '../../domain/text/userText';
import {toIsoString} from '../../domain/time/units';

export const storedMixesSchema = v.object({mixes: v.array(mixSchema)});

const initialState: v.InferOutput<typeof storedMixesSchema> = {mixes: []};

type MixChanges = Partial<Pick<Mix, 'name' | 'layers'>> & Pick<Mix, 'id'>;

const mixesSlice = createSlice({
  name: 'mixes',
  initialState,
  reducers: {
    mixCreated: {
      prepare(name: string, layers: MixLayer[]) {
        const now = toIsoString(Date.now());
        return {
          payload: {
            id: nanoid(),
            name: normalizeUserText(name),
            layers,
            createdAt: now,
            updatedAt: now,
          },
        };
      },
      reducer(state, {payload: mix}: PayloadAction<Mix>) {
        if (v.is(mixSchema, mix)) {
          state.mixes.unshift(mix);
        }
      },
    },
    mixEdited: {
      prepare: (changes: MixChanges) => ({
        payload: {...changes, updatedAt: toIsoString(Date.now())},
      }),
      reducer(
        state,
        {payload}: PayloadAction<MixChanges & Pick<Mix, 'updatedAt'>>,
      ) {
        const mix = state.mixes.find(({id}) => id === payload.id);
        if (!mix) {
          return;
        }
        const editedMix = {
          ...mix,
          ...payload,
          name: normalizeUserText(payload.name ?? mix.name),
        };
        if (v.is(mixSchema, editedMix)) {
          Object.assign(mix, editedMix);
        }
      },
    },
    mixDeleted(state, {payload: mixId}: PayloadAction<string>) {
      state.mixes = state.mixes.filter(({id}) => id !== mixId);
    },
  },
});

export const {mixCreated, mixEdited, mixDeleted} = mixesSlice.actions;
export default mixesSlice.reducer;
