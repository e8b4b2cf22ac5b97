import {XMLValidator} from 'fast-xml-parser';
import path from 'node:path';
import {listProjectFiles, readProjectFile} from '../support/projectFiles';
import {
  listCaptures,
  listDescendants,
  MAIN_DIRECTORY,
  readAllKotlin,
  readXmlFile,
} from './androidProject';

const resourcePaths = listProjectFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/);
const xmlPaths = listProjectFiles(MAIN_DIRECTORY, /\.xml$/);
const allXml = xmlPaths.map(readProjectFile).join('\n');
const allKotlin = readAllKotlin();

/** Names have the form `drawable/launch_mark`. */
function listDeclaredResources(filePath: string): string[] {
  const {dir, name} = path.posix.parse(filePath);
  const type = path.posix.basename(dir).replace(/-.*/, '');
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  return readXmlFile(
    path.posix.relative(MAIN_DIRECTORY, filePath),
  ).children.map(({tag, attributes}) => `${tag}/${attributes.name}`);
}

const declaredResources = new Set([
  ...resourcePaths.flatMap(listDeclaredResources),
  ...listCaptures(allXml, /@\+(id\/\w+)/g),
]);

const referencedResources = new Set([
  ...listCaptures(allXml, /[">]@(\w+\/\w+)/g),
  ...listCaptures(allKotlin, /(?<![\w.])R\.(\w+\.\w+)/g).map(name =>
    name.replace('.', '/'),
  ),
]);

test.each(xmlPaths)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readProjectFile(filePath))).toBe(true);
});

test('each referenced resource exists', () => {
  expect(
    [...referencedResources].filter(name => !declaredResources.has(name)),
  ).toEqual([]);
});

test('only the keep file is unreferenced', () => {
  expect(
    [...declaredResources].filter(name => !referencedResources.has(name)),
  ).toEqual(['raw/app_keep']);
});

test('file names are valid resource names', () => {
  expect(
    resourcePaths.filter(filePath => !/\/[a-z][a-z0-9_]*\.\w+$/.test(filePath)),
  ).toEqual([]);
});

test('the notification icon, which libraries look up by name, is kept', () => {
  expect(readXmlFile('res/raw/app_keep.xml').attributes['tools:keep']).toBe(
    '@drawable/ic_notification',
  );
});

test('the widget uses only views that RemoteViews supports', () => {
  const layout = readXmlFile('res/layout/next_alarm_widget.xml');
  expect(
    new Set([layout, ...listDescendants(layout)].map(view => view.tag)),
  ).toEqual(new Set(['LinearLayout', 'ImageView', 'TextView']));
});

test('the fonts that Kotlin loads exist', () => {
  const fontPaths = listCaptures(allKotlin, /"(fonts\/[\w.-]+)"/g);
  expect(fontPaths).not.toEqual([]);
  expect(listProjectFiles('src/assets/fonts', /\.ttf$/)).toEqual(
    expect.arrayContaining(fontPaths.map(name => `src/assets/${name}`)),
  );
});
