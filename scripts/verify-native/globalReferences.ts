import { parseSync, traverse } from '@babel/core';

export interface GlobalReference {
  /** An undeclared identifier, or `Intl.<member>`. */
  name: string;
  /** Zero-based, as in source maps. */
  lineIndex: number;
  columnIndex: number;
}

/** Every read of an undeclared identifier, except as the operand of `typeof`, which cannot throw. */
export function findGlobalReferences(code: string): GlobalReference[] {
  const syntaxTree = parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' });
  const references: GlobalReference[] = [];
  if (syntaxTree === null) {
    throw new Error('Babel returned no syntax tree for the bundle.');
  }
  traverse(syntaxTree, {
    Identifier(identifierPath) {
      const { node, parent, parentPath, scope } = identifierPath;
      const isUndeclared = identifierPath.isReferenced() && !scope.getBinding(node.name);
      if (!isUndeclared || !node.loc || parentPath.isUnaryExpression({ operator: 'typeof' })) {
        return;
      }
      const isIntlMember = node.name === 'Intl' && parent.type === 'MemberExpression';
      references.push({
        name: isIntlMember ? parentPath.toString() : node.name,
        lineIndex: node.loc.start.line - 1,
        columnIndex: node.loc.start.column,
      });
    },
  });
  return references;
}
