import * as v from 'valibot';

export const timeWindowSchema = v.object({
  startMs: v.number(),
  endMs: v.number(),
});
