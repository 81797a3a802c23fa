import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { Menu } from '@/components/ui/Menu';
import { createSession, saveSession } from '@/dev/devSession';
import { isScenarioName, type ScenarioName, SCENARIOS } from '@/dev/scenarios/scenarios';

async function startScenario(name: ScenarioName): Promise<void> {
  await saveSession(createSession(name));
  // A browser reload would keep the URL, whose `scenario` parameter takes precedence.
  if (Platform.OS === 'web') window.location.assign('/');
  else await reloadAppAsync();
}

interface ScenarioMenuProps {
  isOpen: boolean;
  currentName: ScenarioName;
  onClose: () => void;
}

export function ScenarioMenu({ currentName, ...menuProps }: ScenarioMenuProps) {
  const items = Object.keys(SCENARIOS)
    .filter(isScenarioName)
    .map((name) => ({
      label: name,
      detail: SCENARIOS[name].description,
      isChecked: name === currentName,
      onPress: () => startScenario(name),
    }));

  return <Menu {...menuProps} title="Start a scenario" sections={[{ items }]} />;
}
