import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

export type NativeLanguage = 'swift' | 'kotlin';

// Only the first registration in a process has an effect, so it names both.
registerDynamicLanguage({kotlin, swift});

export function parseSource(language: NativeLanguage, source: string): SgNode {
  return parse(language, source).root();
}

function listErrorNodes(node: SgNode): SgNode[] {
  const {start, end} = node.range();
  // The parser recovers from a missing token by inserting a zero-width node.
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [node];
  }
  return node.children().flatMap(listErrorNodes);
}

/** Describes each syntax error as `line:column text`. Checks no names or types. */
export function listSyntaxErrors(
  language: NativeLanguage,
  source: string,
): string[] {
  return listErrorNodes(parseSource(language, source)).map(node => {
    const {line, column} = node.range().start;
    const text = node.text().split('\n')[0] || `missing ${node.kind()}`;
    return `${line + 1}:${column + 1} ${text}`;
  });
}
