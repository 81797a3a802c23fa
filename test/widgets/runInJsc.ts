import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { WidgetScript } from '@/types/widgetScript';

import type { ScriptInput } from './generateScriptInput';

export type ScriptFunctionName = keyof WidgetScript;

interface JscResult {
  output: string;
  /** From before the script is parsed until the function returns. */
  elapsedMs: number;
  peakByteCount: number;
}

export function isJscInstalled(): boolean {
  return spawnSync('jsc', ['-e', '']).status === 0;
}

export function getScriptArguments(functionName: ScriptFunctionName, input: ScriptInput) {
  const snapshotJson =
    functionName === 'buildDeadlinesTimeline' ? input.deadlinesSnapshotJson : input.scopeSnapshotJson;
  return [snapshotJson, input.actionFilesJson, input.now] as const;
}

/** An app extension has no JIT. */
function runJsc(source: string, workingDirectory?: string): string {
  return execFileSync('jsc', ['--useJIT=false', '-e', source], { cwd: workingDirectory, encoding: 'utf8' });
}

export function measureEmptyScriptBytes(): number {
  return Number(runJsc('print(MemoryFootprint().peak)'));
}

/** Loads `script` in a new JavaScriptCore process and calls one of its functions. */
export function runInJsc(script: string, functionName: ScriptFunctionName, input: ScriptInput): JscResult {
  const [snapshotJson, actionFilesJson, now] = getScriptArguments(functionName, input);
  const directory = mkdtempSync(path.join(tmpdir(), 'foremost-jsc-'));
  try {
    writeFileSync(path.join(directory, 'script.js'), script);
    writeFileSync(path.join(directory, 'snapshot.json'), snapshotJson);
    writeFileSync(path.join(directory, 'actions.json'), actionFilesJson);
    const source = `
      const startedAt = preciseTime();
      load('script.js');
      const output = ForemostWidgets.${functionName}(readFile('snapshot.json'), readFile('actions.json'), ${now});
      const elapsedMs = (preciseTime() - startedAt) * 1000;
      print(JSON.stringify({ peakByteCount: MemoryFootprint().peak, elapsedMs, output }));`;
    return JSON.parse(runJsc(source, directory));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
