import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildScenarioData, type ScenarioData } from './scenarios/scenarioData';
import { type ScenarioName, SCENARIOS } from './scenarios/scenarios';

/** The only key that the dev entry writes, so it leaves the data of a real install on the same phone untouched. */
const SESSION_KEY = 'dev.session';

export interface DevSession extends ScenarioData {
  scenarioName: ScenarioName;
}

export function createSession(scenarioName: ScenarioName): DevSession {
  return { scenarioName, ...buildScenarioData(SCENARIOS[scenarioName], Date.now()) };
}

export function saveSession(session: DevSession): Promise<void> {
  return AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Resumes the saved session, unless `requestedName` names a different scenario. */
export async function loadSession(requestedName?: ScenarioName): Promise<DevSession> {
  const savedSession: DevSession | null = JSON.parse((await AsyncStorage.getItem(SESSION_KEY)) ?? 'null');
  const scenarioName = requestedName ?? savedSession?.scenarioName ?? 'onboarding';
  return savedSession?.scenarioName === scenarioName ? savedSession : createSession(scenarioName);
}
