import type { GeneratedFiles } from './generate-step';

/** `load-<name>.cjs` exports a function that evaluates `value` on its first call, not at start-up. */
export function createLazyJsonFiles(name: string, value: unknown): GeneratedFiles {
  return {
    [`${name}.json`]: JSON.stringify(value),
    [`load-${name}.cjs`]: `module.exports = () => require('./${name}.json');\n`,
    [`load-${name}.d.cts`]: 'declare function loadJson(): unknown;\nexport = loadJson;\n',
  };
}
