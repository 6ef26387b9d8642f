import { parseSync, traverse, type NodePath } from '@babel/core';

/** What a worklet runtime defines, besides the language's own globals, which all begin with a capital. */
const RUNTIME_GLOBALS =
  /^([A-Z][a-z]+([A-Z0-9]+[a-z]*)*|JSON|NaN|undefined|arguments|globalThis|global|console|performance|isFinite|isNaN|parseFloat|parseInt|requestAnimationFrame)$/;

export function parseProgram(code: string): NodePath {
  let program: NodePath | undefined;
  const file = parseSync(code, { configFile: false, babelrc: false });
  traverse(file!, { Program: (path) => void (program = path) });
  return program!;
}

/** Reads the text that a worklet runtime evaluates. */
export function readWorkletCode(code: string) {
  const faults: string[] = [];
  /** Names that the worklet uses itself, as opposed to only handing them back to React Native's thread. */
  const usedHere = new Set<string>();

  parseProgram(`(${code})`).traverse({
    Identifier(path) {
      if (!(path as NodePath).isReferencedIdentifier()) return;
      const { name } = path.node;
      const binding = path.scope.getBinding(name);
      if (!binding && !(RUNTIME_GLOBALS.test(name) && name in globalThis)) {
        faults.push(`${name} is not defined on the worklet's runtime`);
      }

      const call = path.parentPath;
      const isHandedBack =
        call.isCallExpression() && call.get('callee').isIdentifier({ name: 'scheduleOnRN' });
      if (!isHandedBack || path.key !== 0) usedHere.add(name);

      // Hermes evaluates a worklet without block scopes. That is harmless for a callback that is run at once.
      const user = path.getFunctionParent();
      const loop = binding?.path.find((above) => above.isLoop() || above.isFunction());
      if (loop?.isLoop() && user?.isDescendant(loop) && user.listKey !== 'arguments') {
        faults.push(`a function keeps ${name}, which all turns of its loop share on Hermes`);
      }
    },
  });
  return { faults, usedHere };
}
