import type {LaunchableApp} from '../../src/native/blockerFormats';

const APP_COLORS = {
  Video: '#E5484D',
  Chat: '#30A46C',
  Photos: '#D6409F',
  News: '#F76B15',
  Games: '#8E4EC6',
  Shopping: '#AD7F00',
  Browser: '#0090FF',
  Mail: '#3E63DD',
  Forum: '#12A594',
  'Recipes, Meal Planner & Weekly Shopping Lists': '#A18072',
};

function createIconUri(letter: string, color: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><circle cx="24" cy="24" r="24" fill="${color}"/><text x="24" y="32" text-anchor="middle" font-family="sans-serif" font-size="22" fill="white">${letter}</text></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const SAMPLE_APPS: LaunchableApp[] = Object.entries(APP_COLORS).map(
  ([label, color], index) => ({
    packageName: `com.example.app${index}`,
    label,
    iconUri: createIconUri(label.charAt(0), color),
  }),
);
