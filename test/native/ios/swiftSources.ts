import type {SgNode} from '@ast-grep/napi';
import {listProjectFiles, readProjectFile} from '../support/projectFiles';
import {parseSource} from '../support/syntax';

export interface SwiftFile {
  path: string;
  source: string;
  imports: string[];
  /** Top-level types, functions and constants that other files can use. */
  declarations: Map<string, SgNode>;
  /** Every name in the code. Comments and strings contribute none. */
  identifiers: Set<string>;
}

const DECLARATION_KINDS = [
  'class_declaration', // Also a struct, an enum or an actor.
  'function_declaration',
  'property_declaration',
];

export function findTexts(node: SgNode, kind: string): string[] {
  return node.findAll({rule: {kind}}).map(match => match.text());
}

function isVisibleDeclaration(node: SgNode): boolean {
  return (
    DECLARATION_KINDS.includes(String(node.kind())) &&
    !/^(private|extension)\b/.test(node.text().replace(/^@.*\n/gm, ''))
  );
}

function parseFile(path: string): SwiftFile {
  const source = readProjectFile(path);
  const root = parseSource('swift', source);
  return {
    path,
    source,
    imports: findTexts(root, 'import_declaration').map(declaration =>
      declaration.replace('import ', ''),
    ),
    declarations: new Map(
      root
        .children()
        .filter(isVisibleDeclaration)
        .map(node => [node.field('name')?.text() ?? '', node]),
    ),
    identifiers: new Set([
      ...findTexts(root, 'simple_identifier'),
      ...findTexts(root, 'type_identifier'),
    ]),
  };
}

export const swiftFiles = listProjectFiles('ios', /\.swift$/).map(parseFile);

export function getDeclaration(name: string): SgNode {
  const [declaration] = swiftFiles.flatMap(
    file => file.declarations.get(name) ?? [],
  );
  if (!declaration) {
    throw new Error(`No Swift file declares ${name}.`);
  }
  return declaration;
}

/** Maps each stored property of a struct to its declared type. */
export function readStoredProperties(name: string): Record<string, string> {
  const members = getDeclaration(name).field('body')?.children() ?? [];
  return Object.fromEntries(
    members
      .map(member => /^(?:let|var) (\w+): (\S+)$/.exec(member.text()))
      .flatMap(match => (match ? [[match[1], match[2]]] : [])),
  );
}

export function listEnumCases(name: string): string[] {
  return getDeclaration(name)
    .findAll({rule: {kind: 'enum_entry'}})
    .flatMap(entry => findTexts(entry, 'simple_identifier'))
    .map(identifier => identifier.replaceAll('`', ''));
}
