import { SectionList } from 'react-native';
import { View } from 'tamagui';

import { SettingsPageHeader } from '@/components/settings/SettingsPageHeader';
import { LIST_CONTENT_STYLE } from '@/components/ui/PageBody';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusCard, type StatusCardProps } from '@/components/ui/StatusCard';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { formatCount } from '@/lib/text/plural';
import { selectHealthReport } from '@/stores/selectors/health';

import { buildHealthSections, type HealthSection } from './healthSections';

function getSectionCards({ findings, healthyStatus }: HealthSection): StatusCardProps[] {
  return findings.length > 0 ? findings : [{ icon: 'check', tone: 'success', ...healthyStatus }];
}

function CardSeparator() {
  return <View paddingTop="$sm" />;
}

export function HealthScreen() {
  const store = useAppStore();
  const now = useAppSelector((state) => state.now);
  const report = useFocusedSelector(selectHealthReport);
  const sections = buildHealthSections(store, report, now);
  const summary =
    report.findingCount > 0
      ? `${formatCount(report.findingCount, 'thing')} could make your ranking more trustworthy.`
      : 'Your ranking is in good shape.';

  return (
    <Screen header={<SettingsPageHeader title="Priority Health" />} isScrollable={false}>
      <SectionList
        sections={sections.map((section) => ({ ...section, data: getSectionCards(section) }))}
        contentContainerStyle={LIST_CONTENT_STYLE}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<Text color="$secondaryColor">{summary}</Text>}
        ItemSeparatorComponent={CardSeparator}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} count={section.findings.length || undefined} />
        )}
        renderItem={({ item }) => <StatusCard {...item} />}
      />
    </Screen>
  );
}
