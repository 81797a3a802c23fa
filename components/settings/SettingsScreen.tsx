import { router } from 'expo-router';

import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectHealthReport } from '@/stores/selectors/health';

import { AppVersion } from './AppVersion';

export function SettingsScreen() {
  const findingCount = useFocusedSelector((state) => selectHealthReport(state).findingCount);

  return (
    <Screen header={<ScreenHeader eyebrow="Foremost" title="Settings" />}>
      <SectionHeader title="Maintenance" />
      <RowGroup>
        <Row
          leading={<IconTile icon="health" />}
          label="Priority Health"
          detail="Spot outdated answers"
          value={
            findingCount > 0 ? (
              <Chip tone="warning" label={`${findingCount} to fix`} />
            ) : (
              <Chip tone="success" label="Healthy" />
            )
          }
          onPress={() => router.navigate('/settings/health')}
        />
      </RowGroup>

      <SectionHeader title="Help" />
      <RowGroup>
        <Row
          leading={<IconTile icon="lifebuoy" />}
          label="I can’t start"
          detail="Find out what’s in the way"
          onPress={() => router.navigate('/settings/troubleshooter')}
        />
        <Row
          leading={<IconTile icon="grid" />}
          label="Add widgets"
          detail="See your #1 without opening the app"
          onPress={() => router.navigate('/settings/widgets')}
        />
      </RowGroup>

      <SectionHeader title="Sync" />
      <SyncStatusCard />
      <Text variant="caption" marginTop="$md" paddingHorizontal={2}>
        Foremost has no account and no server. Your tasks stay in Reminders, and your rankings stay on your
        devices and in your own iCloud.
      </Text>
      <AppVersion />
    </Screen>
  );
}
