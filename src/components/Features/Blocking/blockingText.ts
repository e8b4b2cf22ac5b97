import type {BlockingPlatform} from '../../../domain/blocking/access';
import {
  GENTLE_DELAY_SEC,
  type BlockIntensity,
} from '../../../domain/blocking/block';

export const INTENSITY_DESCRIPTIONS: Record<BlockIntensity, string> = {
  gentle: `You can open a blocked app after a ${GENTLE_DELAY_SEC}-second wait.`,
  firm: 'Apps stay blocked until you end the block here.',
  locked: 'You can’t end the block here before its time.',
};

export const ACCESS_PROMPTS: Record<BlockingPlatform, string> = {
  ios: 'Allow Screen Time access',
  android: 'Allow two permissions',
};

export const FOCUS_PHASES_TITLE = 'During focus phases';
