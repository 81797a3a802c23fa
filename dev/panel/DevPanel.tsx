import { useState } from 'react';
import { View } from 'tamagui';

import { Icon } from '@/components/ui/Icon';
import { Menu, type MenuSection } from '@/components/ui/Menu';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/design/layout';
import type { ScenarioName } from '@/dev/scenarios/scenarios';
import { WidgetSimulator } from '@/dev/widgets/WidgetSimulator';
import type { FakeGateways } from '@/test/fakes/createFakeGateways';

import { DEV_ACTIONS_BY_SECTION } from './devActions';
import { ScenarioMenu } from './ScenarioMenu';

interface DevPanelProps {
  gateways: FakeGateways;
  scenarioName: ScenarioName;
}

/** A handle inside the left screen margin, where it covers no control, and the menus that it opens. */
export function DevPanel({ gateways, scenarioName }: DevPanelProps) {
  const [openView, setOpenView] = useState<'actions' | 'scenarios' | 'widgets' | null>(null);
  const closeView = () => setOpenView(null);

  const sections: MenuSection[] = [
    {
      items: [
        {
          label: 'Start a scenario',
          detail: scenarioName,
          icon: 'play',
          onPress: () => setOpenView('scenarios'),
        },
        { label: 'Widget simulator', icon: 'grid', onPress: () => setOpenView('widgets') },
      ],
    },
    ...Object.entries(DEV_ACTIONS_BY_SECTION).map(([title, actions]) => ({
      title,
      items: actions.map(({ run, ...item }) => ({ ...item, onPress: () => run(gateways) })),
    })),
  ];

  return (
    <>
      <Touchable
        aria-label="Dev panel"
        position="absolute"
        left={0}
        top="62%"
        minWidth={SPACE.lg}
        onPress={() => setOpenView('actions')}
      >
        <View
          width={12}
          height="$true"
          justifyContent="center"
          borderTopRightRadius="$badge"
          borderBottomRightRadius="$badge"
          backgroundColor="$grabberColor"
        >
          <Icon name="chevronRight" size={12} color="$color" />
        </View>
      </Touchable>
      <Menu isOpen={openView === 'actions'} title="Development" sections={sections} onClose={closeView} />
      <ScenarioMenu isOpen={openView === 'scenarios'} currentName={scenarioName} onClose={closeView} />
      {openView === 'widgets' && <WidgetSimulator gateways={gateways} onClose={closeView} />}
    </>
  );
}
