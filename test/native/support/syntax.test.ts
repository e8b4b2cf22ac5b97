import {listSyntaxErrors} from './syntax';

describe.each([
  ['swift', 'func add(a: Int) -> Int {\n  abs(a)\n}\n'],
  ['kotlin', 'fun add(a: Int): Int {\n  return abs(a)\n}\n'],
] as const)('listSyntaxErrors in %s', (language, source) => {
  test('accepts valid source', () => {
    expect(listSyntaxErrors(language, source)).toEqual([]);
  });

  test.each(['}', ')'])('reports a missing %s', token => {
    expect(listSyntaxErrors(language, source.replace(token, ''))).not.toEqual(
      [],
    );
  });
});
