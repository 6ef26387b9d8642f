import type { NodePath } from '@babel/core';

/** Where an expression's value is used: in place, or wherever React Compiler's temporary for it is. */
function usesOf(value: NodePath): NodePath[] {
  const { parent } = value;
  const target =
    parent.type === 'AssignmentExpression' ? parent.left : parent.type === 'VariableDeclarator' && parent.id;
  if (!target || target.type !== 'Identifier') return [value];
  return value.scope.getBinding(target.name)?.referencePaths ?? [];
}

function chainRunsOnJs(link: NodePath): boolean {
  if (!link.isCallExpression()) return false;
  const callee = link.get('callee');
  if (!callee.isMemberExpression()) return false;
  const isSwitch = callee.get('property').isIdentifier({ name: 'runOnJS' });
  return isSwitch ? link.get('arguments')[0].evaluateTruthy() === true : chainRunsOnJs(callee.get('object'));
}

/** Every gesture callback is compiled as a worklet, but those after `.runOnJS(true)` never leave their thread. */
export function staysOnJs(worklet: NodePath): boolean {
  const calls = usesOf(worklet).filter((use) => use.listKey === 'arguments');
  return calls.length > 0 && calls.every((use) => chainRunsOnJs(use.parentPath!));
}
