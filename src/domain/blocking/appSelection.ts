import * as v from 'valibot';
import {formatCount} from '../text/formatCount';
import type {BlockingPlatform} from './access';

/** iOS silently shields nothing above this many tokens of one kind. */
const MAX_IOS_TOKEN_COUNT = 50;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const appSelectionSchema = v.object({
  /** iOS: an opaque system token. Android: a JSON array of package names. */
  selectionToken: v.string(),
  applicationCount: countSchema,
  categoryCount: countSchema,
  webDomainCount: countSchema,
});
export type AppSelection = v.InferOutput<typeof appSelectionSchema>;

export interface InstalledApp {
  packageName: string;
  label: string;
  iconUri: string;
}

const packageNamesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.string()),
);

export function createPackageSelection(packageNames: string[]): AppSelection {
  return {
    selectionToken: JSON.stringify(packageNames),
    applicationCount: packageNames.length,
    categoryCount: 0,
    webDomainCount: 0,
  };
}

export function listPackageNames(selection: AppSelection | null): string[] {
  const result = v.safeParse(packageNamesSchema, selection?.selectionToken);
  return result.success ? result.output : [];
}

function listCounts(selection: AppSelection): number[] {
  const {applicationCount, categoryCount, webDomainCount} = selection;
  return [applicationCount, categoryCount, webDomainCount];
}

export function getSelectedCount(selection: AppSelection): number {
  return listCounts(selection).reduce((total, count) => total + count);
}

/** Why `selection` cannot be blocked, or null if it can. */
export function getSelectionError(
  selection: AppSelection | null,
  platform: BlockingPlatform,
): string | null {
  if (!selection || getSelectedCount(selection) === 0) {
    return 'Choose at least one app.';
  }
  const exceedsLimit = Math.max(...listCounts(selection)) > MAX_IOS_TOKEN_COUNT;
  return platform === 'ios' && exceedsLimit
    ? `iPhone can block up to ${MAX_IOS_TOKEN_COUNT} apps and ${MAX_IOS_TOKEN_COUNT} websites. Choose fewer, or a whole category.`
    : null;
}

/** "6 apps", "1 category" or, for several kinds, "9 items". */
export function formatSelection(selection: AppSelection): string {
  const count = getSelectedCount(selection);
  switch (count) {
    case selection.applicationCount:
      return formatCount(count, 'app');
    case selection.categoryCount:
      return count === 1 ? '1 category' : `${count} categories`;
    case selection.webDomainCount:
      return formatCount(count, 'website');
    default:
      return formatCount(count, 'item');
  }
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Matches any part of the label, ignoring case and accents. */
export function searchApps(
  apps: InstalledApp[],
  query: string,
): InstalledApp[] {
  const normalizedQuery = normalizeForSearch(query);
  return apps.filter(({label}) =>
    normalizeForSearch(label).includes(normalizedQuery),
  );
}
