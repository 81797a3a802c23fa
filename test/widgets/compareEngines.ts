// Run by .ci/check-widget-bundle, because it needs jsc.

import assert from 'node:assert/strict';

import * as bundleEntry from '@/lib/widgets/bundleEntry';
import { bundleWidgetScript } from '@/plugins/bundleWidgetScript';
import type { WidgetScript } from '@/types/widgetScript';

import { generateScriptInput, type InputSize } from './generateScriptInput';
import { getScriptArguments, runInJsc, type ScriptFunctionName } from './runInJsc';

const sourceScript: WidgetScript = bundleEntry;
const FUNCTION_NAMES = Object.keys(sourceScript) as ScriptFunctionName[];
const SIZES: InputSize[] = [
  { taskCount: 0, comparisonCount: 0, actionCount: 0 },
  { taskCount: 12, comparisonCount: 20, actionCount: 15 },
  { taskCount: 500, comparisonCount: 1_000, actionCount: 10 },
  { taskCount: 700, comparisonCount: 1_000, actionCount: 0 },
];
/** Each timeline crosses midnight. Santiago's also crosses the start of daylight saving time, which skips 00:00. */
const LOCAL_TIMES_BY_ZONE = {
  'Pacific/Pago_Pago': '2027-01-08T18:20',
  'Pacific/Tongatapu': '2027-01-08T18:20',
  'America/Santiago': '2025-09-06T18:20',
};

const bundledScript = bundleWidgetScript(process.cwd());
let callCount = 0;
for (const [timeZone, localTime] of Object.entries(LOCAL_TIMES_BY_ZONE)) {
  process.env.TZ = timeZone;
  for (const size of SIZES) {
    const input = generateScriptInput(size, callCount, new Date(localTime).getTime());
    for (const functionName of FUNCTION_NAMES) {
      const expectedOutput = sourceScript[functionName](...getScriptArguments(functionName, input));
      const { output } = runInJsc(bundledScript, functionName, input);
      assert.equal(
        output,
        expectedOutput,
        `${functionName} differs for ${size.taskCount} tasks in ${timeZone}`,
      );
      callCount += 1;
    }
  }
}
console.log(`The bundle in jsc and the source in Node agree on ${callCount} timelines.`);
