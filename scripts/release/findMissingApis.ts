import { parseSync, traverse, types, type NodePath } from '@babel/core';

import {
  AVAILABLE_GLOBALS,
  MISSING_ITERATOR_METHODS,
  MISSING_MEMBERS,
  MISSING_METHODS,
} from './runtimeApis';

interface ApiReference {
  apiName: string;
  line: number;
  column: number;
  /** Whether the reference is the operand of `typeof`. */
  isFeatureTest: boolean;
}

type MemberNode = types.MemberExpression | types.OptionalMemberExpression;

const ITERATOR_FACTORY_NAMES = ['entries', 'keys', 'values'];

/** Returns each reference in `code` to a global or built-in method that the phone lacks. */
export function findMissingApis(code: string): ApiReference[] {
  const references: ApiReference[] = [];

  function addReference(path: NodePath, apiName: string): void {
    const { line, column } = path.node.loc!.start;
    const isFeatureTest = types.isUnaryExpression(path.parent, { operator: 'typeof' });
    references.push({ apiName, line, column, isFeatureTest });
  }

  function visitMember(path: NodePath<MemberNode>): void {
    const apiName = getMissingMemberName(path.node);
    if (apiName) {
      addReference(path, apiName);
    }
  }

  traverse(parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' })!, {
    Identifier(path) {
      const { name } = path.node;
      if (
        !AVAILABLE_GLOBALS.has(name) &&
        path.isReferencedIdentifier() &&
        !path.scope.getBinding(name)
      ) {
        addReference(path, name);
      }
    },
    MemberExpression: visitMember,
    OptionalMemberExpression: visitMember,
  });
  return references;
}

function getMissingMemberName({ object, property, computed }: MemberNode): string | null {
  if (computed || !types.isIdentifier(property)) {
    return null;
  }
  const receiver = types.isMemberExpression(object) ? object.property : object;
  if (types.isIdentifier(receiver) && MISSING_MEMBERS.has(`${receiver.name}.${property.name}`)) {
    return `${receiver.name}.${property.name}`;
  }
  if (MISSING_ITERATOR_METHODS.has(property.name) && isIteratorCall(object)) {
    return `Iterator.prototype.${property.name}`;
  }
  return MISSING_METHODS.has(property.name) ? property.name : null;
}

/** Matches `map.values()`, but not `Object.values(record)`, which returns an array. */
function isIteratorCall(node: types.Node): boolean {
  if (
    !types.isCallExpression(node) ||
    node.arguments.length > 0 ||
    !types.isMemberExpression(node.callee)
  ) {
    return false;
  }
  const { property } = node.callee;
  return types.isIdentifier(property) && ITERATOR_FACTORY_NAMES.includes(property.name);
}
