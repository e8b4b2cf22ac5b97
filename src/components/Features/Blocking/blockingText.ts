import type {BlockingPlatform} from '../../../domain/blocking/access';
import {
  GENTLE_DELAY_SEC,
  type BlockIntensity,
} from '../../../domain/blocking/block';

export const INTENSITY_DESCRIPTIONS: Record<BlockIntensity, string> = {
  gentle: `A blocked app opens after a ${GENTLE_DELAY_SEC} s wait.`,
  firm: 'Apps stay blocked until you tap Stop.',
  locked: 'Stop is disabled until the time is up.',
};

export const ACCESS_PROMPTS: Record<BlockingPlatform, string> = {
  ios: 'Allow Screen Time access',
  android: 'Allow two permissions',
};

export const FOCUS_PHASES_TITLE = 'During focus phases';
