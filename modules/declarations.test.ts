import fs from 'node:fs';
import path from 'node:path';

// No compiler compares a module's TypeScript declaration with its Swift definition.

const readSource = (...segments: string[]) => fs.readFileSync(path.join(__dirname, ...segments), 'utf8');

/** `pattern` captures a function's name and its parameter list. Returns entries such as "write(name,text)". */
function findSignatures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)]
    .map(([, name, parameters = '']) => `${name}(${parameters.match(/\w+(?=:)/g) ?? ''})`)
    .sort();
}

test.each([
  ['DeviceIdModule', 'device-id'],
  ['LiveActivityModule', 'widgets'],
  ['WidgetStorageModule', 'widgets'],
])('%s declares the functions that its Swift class defines', (moduleName, directoryName) => {
  const declaration = readSource(directoryName, 'index.ts')
    .split(`declare class ${moduleName}`)[1]
    .split('\n}')[0];
  const definition = readSource(directoryName, 'ios', `${moduleName}.swift`);

  expect(findSignatures(declaration, /(\w+)\((.*)\): Promise/g)).toEqual(
    findSignatures(definition, /AsyncFunction\("(\w+)"\) \{(?: \((.*?)\))?/g),
  );
});
