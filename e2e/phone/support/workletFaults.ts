import type { NodePath, types } from '@babel/core';

import { staysOnJs } from './staysOnJs';
import { parseProgram, readWorkletCode } from './workletCode';

/** Gives the exports of a module that the checked file imports. */
type Load = (specifier: string) => Record<string, unknown>;

/** Worklets on a phone. Jest loads their twins for the web, which are not. */
const NATIVE_WORKLETS = ['scheduleOnRN'];

function holdsPlainFunction(value: unknown): boolean {
  if (typeof value === 'function') return !('__workletHash' in value);
  return typeof value === 'object' && value !== null && Object.values(value).some(holdsPlainFunction);
}

/** Follows an expression back to its definitions, through React Compiler's temporaries and through imports. */
function reachesPlainFunction(
  path: NodePath<types.Node | null | undefined>,
  load: Load,
  seen = new Set<unknown>(),
): boolean {
  if (!path.node || seen.has(path.node)) return false;
  seen.add(path.node);
  const follow = (next: NodePath<types.Node | null | undefined>) => reachesPlainFunction(next, load, seen);

  if (path.isFunction()) return true;
  if (path.isVariableDeclarator()) return path.get('id').isIdentifier() && follow(path.get('init'));
  if (path.isAssignmentExpression()) return follow(path.get('right'));
  if (path.isObjectExpression()) return path.get('properties').some(follow);
  if (path.isObjectProperty()) return follow(path.get('value'));
  if (path.isArrayExpression()) return path.get('elements').some(follow);
  if (path.isIdentifier()) {
    const binding = path.scope.getBinding(path.node.name);
    return Boolean(binding && [binding.path, ...binding.constantViolations].some(follow));
  }
  if (path.parent.type !== 'ImportDeclaration') return false;
  const name = path.isImportSpecifier() ? (path.node.imported as types.Identifier).name : 'default';
  const exports = load(path.parent.source.value);
  return (
    !NATIVE_WORKLETS.includes(name) &&
    holdsPlainFunction(path.isImportNamespaceSpecifier() ? exports : exports[name])
  );
}

/** A worklet takes a copy of what it names at the moment it is defined. */
function isDefinedTooLate(captured: NodePath<types.Identifier>): boolean {
  const binding = captured.scope.getBinding(captured.node.name);
  if (!binding || binding.kind === 'module' || binding.kind === 'hoisted') return false;
  const runsInSameCall = binding.scope.getFunctionParent() === captured.scope.getFunctionParent();
  return runsInSameCall && binding.path.node.start! > captured.node.start!;
}

/** Every worklet in a compiled file, each with what would go wrong on a phone. */
export function workletFaults(compiled: string, load: Load): { name: string; faults: string[] }[] {
  const worklets: { name: string; faults: string[] }[] = [];
  parseProgram(compiled).traverse({
    // The worklets plugin leaves `function nameFactory(…) {…}({ _worklet_1_init_data, …captured })`.
    ObjectExpression(object) {
      if (object.listKey !== 'arguments') return;
      const [data, ...captured] = object
        .get('properties')
        .map((property) => property.get('value') as NodePath<types.Identifier>);
      if (!/^_worklet_\d+_init_data/.test(data?.node?.name ?? '')) return;

      const initData = data.scope.getBinding(data.node.name)!.path.get('init') as NodePath;
      const { code } = initData.evaluate().value as { code: string };
      const { faults, usedHere } = readWorkletCode(code);
      for (const value of captured) {
        const { name } = value.node;
        if (isDefinedTooLate(value)) faults.push(`${name} is defined below the worklet`);
        if (usedHere.has(name) && reachesPlainFunction(value, load)) faults.push(`${name} is not a worklet`);
      }
      worklets.push({ name: /\w+(?=\()/.exec(code)![0], faults: staysOnJs(object.parentPath) ? [] : faults });
    },
  });
  return worklets;
}
