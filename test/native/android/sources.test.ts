import path from 'node:path';
import {readProjectFile} from '../support/projectFiles';
import {listSyntaxErrors} from '../support/syntax';
import {
  APP_PACKAGE,
  KOTLIN_PATHS,
  listCaptures,
  MAIN_DIRECTORY,
} from './androidProject';

const TOP_LEVEL_DECLARATION =
  /^(?:(?:data|enum) )?(?:class|object|(?:const )?val|fun(?: <\w+>)?) (?:\w+\.)?(\w+)/gm;

function getPackageName(filePath: string): string {
  return path.posix
    .relative(`${MAIN_DIRECTORY}/java`, path.posix.dirname(filePath))
    .replaceAll('/', '.');
}

function listImports(filePath: string): string[] {
  return listCaptures(readProjectFile(filePath), /^import (\S+)/gm);
}

const publicDeclarations = KOTLIN_PATHS.flatMap(filePath =>
  listCaptures(readProjectFile(filePath), TOP_LEVEL_DECLARATION).map(
    name => `${getPackageName(filePath)}.${name}`,
  ),
);

describe.each(KOTLIN_PATHS)('%s', filePath => {
  const source = readProjectFile(filePath);

  test('parses', () => {
    expect(listSyntaxErrors('kotlin', source)).toEqual([]);
  });

  test('declares the package of its directory', () => {
    expect(listCaptures(source, /^package (\S+)/gm)).toEqual([
      getPackageName(filePath),
    ]);
  });

  test('imports only app declarations that exist', () => {
    const unresolvedImports = listImports(filePath)
      .filter(name => name.startsWith(APP_PACKAGE))
      .filter(name => !/\.(R|specs\.\w+)$/.test(name))
      .filter(name => !publicDeclarations.includes(name));
    expect(unresolvedImports).toEqual([]);
  });
});

test('the domain imports neither Android nor React Native', () => {
  const imports = KOTLIN_PATHS.filter(filePath =>
    filePath.includes('/domain/'),
  ).flatMap(listImports);
  expect(imports).toContain('java.time.ZoneId');
  expect(imports.filter(name => !name.startsWith('java.'))).toEqual([]);
});
