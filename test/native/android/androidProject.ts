import {XMLParser} from 'fast-xml-parser';
import {listProjectFiles, readProjectFile} from '../support/projectFiles';

export const APP_PACKAGE = 'app.whitenoisefocus';
export const MAIN_DIRECTORY = 'android/app/src/main';
export const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/whitenoisefocus`;
export const KOTLIN_PATHS = listProjectFiles(SOURCE_DIRECTORY, /\.kt$/);

/** `filePath` is relative to the app's Kotlin package, like `alarms/AlarmJson.kt`. */
export function readKotlinFile(filePath: string): string {
  return readProjectFile(`${SOURCE_DIRECTORY}/${filePath}`);
}

export function readAllKotlin(): string {
  return KOTLIN_PATHS.map(readProjectFile).join('\n');
}

/** Lists the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

export interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
}

type ParsedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';

function convertNodes(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(node => {
    const tag = Object.keys(node).find(key => key !== ATTRIBUTES_KEY);
    if (!tag || tag === '#text') {
      return [];
    }
    return {
      tag,
      attributes: (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'],
      children: convertNodes(node[tag] as ParsedNode[]),
    };
  });
}

/** Returns the root element of a file under android/app/src/main. */
export function readXmlFile(filePath: string): XmlElement {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
  });
  const xml = readProjectFile(`${MAIN_DIRECTORY}/${filePath}`);
  const [root] = convertNodes(parser.parse(xml));
  if (!root) {
    throw new Error(`${filePath} has no root element.`);
  }
  return root;
}

export function listDescendants(element: XmlElement): XmlElement[] {
  return element.children.flatMap(child => [child, ...listDescendants(child)]);
}

export function findElements(element: XmlElement, tag: string): XmlElement[] {
  return listDescendants(element).filter(child => child.tag === tag);
}
