import {
  formatSelection,
  getSelectionError,
  listPackageNames,
  searchApps,
  type AppSelection,
} from './appSelection';

function createSelection(counts: Partial<AppSelection>): AppSelection {
  return {
    selectionToken: 'b3BhcXVl',
    applicationCount: 0,
    categoryCount: 0,
    webDomainCount: 0,
    ...counts,
  };
}

test.each([
  [{applicationCount: 1}, '1 app'],
  [{applicationCount: 6}, '6 apps'],
  [{categoryCount: 1}, '1 category'],
  [{categoryCount: 2}, '2 categories'],
  [{webDomainCount: 3}, '3 websites'],
  [{applicationCount: 6, categoryCount: 1}, '7 items'],
])('%j reads "%s"', (counts, expectedText) => {
  expect(formatSelection(createSelection(counts))).toBe(expectedText);
});

test('an empty selection is refused', () => {
  expect(getSelectionError(createSelection({}), 'android')).toBe(
    'Choose at least one app.',
  );
});

test.each([
  ['ios', 50, true],
  ['ios', 51, false],
  ['android', 51, true],
] as const)('%s accepts %i apps: %s', (platform, count, isAccepted) => {
  const selection = createSelection({applicationCount: count});

  expect(getSelectionError(selection, platform) === null).toBe(isAccepted);
});

test('an opaque token has no package names', () => {
  expect(listPackageNames(createSelection({applicationCount: 1}))).toEqual([]);
});

test.each([
  [' CAFE ', 'Café Finder'],
  ['find', 'Café Finder'],
  ['новости', 'Новости'],
  ['天気', '天気予報'],
  ['(', 'Notes (beta)'],
])('searching for "%s" finds only %s', (query, expectedLabel) => {
  const apps = ['Café Finder', 'Новости', '天気予報', 'Notes (beta)'].map(
    label => ({label, packageName: label, iconUri: ''}),
  );

  expect(searchApps(apps, query).map(({label}) => label)).toEqual([
    expectedLabel,
  ]);
});
