import ts from 'typescript';
import {listProjectFiles, readProjectFile} from './projectFiles';

export interface FormatField {
  name: string;
  /** The declared type without `| null`, such as `number` or `BlockWindow[]`. */
  type: string;
  /** The field may be null or absent. */
  isOptional: boolean;
  /** The members of a union of string literals, otherwise empty. */
  literals: string[];
}

function findDeclaration(name: string) {
  const declaration = listProjectFiles('src/native', /Formats\.ts$/)
    .map(filePath =>
      ts.createSourceFile(
        filePath,
        readProjectFile(filePath),
        ts.ScriptTarget.Latest,
        true,
      ),
    )
    .flatMap(sourceFile => [...sourceFile.statements])
    .filter(
      node =>
        ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node),
    )
    .find(node => node.name.text === name);
  if (!declaration) {
    throw new Error(`No src/native/*Formats.ts file declares ${name}.`);
  }
  return declaration;
}

function listUnionMembers(type: ts.TypeNode | undefined): string[] {
  if (!type) {
    return [];
  }
  return (ts.isUnionTypeNode(type) ? type.types : [type]).map(member =>
    member.getText(),
  );
}

function listStringLiterals(members: string[]): string[] {
  return members.flatMap(member => /^'(.*)'$/.exec(member)?.[1] ?? []);
}

/** Reads an interface of `src/native/*Formats.ts`, in declaration order. */
export function readFormatFields(interfaceName: string): FormatField[] {
  const declaration = findDeclaration(interfaceName);
  if (!ts.isInterfaceDeclaration(declaration)) {
    throw new Error(`${interfaceName} is not an interface.`);
  }
  return declaration.members.filter(ts.isPropertySignature).map(property => {
    const members = listUnionMembers(property.type);
    return {
      name: property.name.getText(),
      type: members.filter(member => member !== 'null').join(' | '),
      isOptional: members.includes('null') || Boolean(property.questionToken),
      literals: listStringLiterals(members),
    };
  });
}

/** Reads a union of string literals of `src/native/*Formats.ts`. */
export function readFormatLiterals(typeName: string): string[] {
  const declaration = findDeclaration(typeName);
  if (!ts.isTypeAliasDeclaration(declaration)) {
    throw new Error(`${typeName} is not a type alias.`);
  }
  return listStringLiterals(listUnionMembers(declaration.type));
}
