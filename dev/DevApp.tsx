import { parseInitialURLAsync } from 'expo-linking';
import { use } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { DesignProvider } from '@/components/ui/DesignProvider';

import { createDevGateways } from './createDevGateways';
import { loadSession } from './devSession';
import { DevPanel } from './panel/DevPanel';
import { isScenarioName } from './scenarios/scenarios';

/** Reads the launch URL's `scenario=<name>` and `panel=hidden` parameters. */
async function prepareLaunch() {
  const { queryParams } = await parseInitialURLAsync();
  const requestedName = queryParams?.scenario;
  const session = await loadSession(isScenarioName(requestedName) ? requestedName : undefined);
  return {
    scenarioName: session.scenarioName,
    gateways: createDevGateways(session),
    hasPanel: queryParams?.panel !== 'hidden',
  };
}

const launchPromise = prepareLaunch();

export function DevApp() {
  const { scenarioName, gateways, hasPanel } = use(launchPromise);

  return (
    <SafeAreaProvider>
      <App gateways={gateways} />
      {hasPanel && (
        <DesignProvider>
          <DevPanel gateways={gateways} scenarioName={scenarioName} />
        </DesignProvider>
      )}
    </SafeAreaProvider>
  );
}
