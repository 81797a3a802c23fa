import { Banner } from '@/components/ui/Banner';
import { useAppStore } from '@/hooks/useAppStore';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { formatCount } from '@/lib/text/plural';
import { answerOverdueOffer } from '@/stores/actions/days';
import { selectOverdueOffer } from '@/stores/selectors/overdueOffer';

export function OverdueOffer() {
  const store = useAppStore();
  const offer = useFocusedSelector(selectOverdueOffer);
  if (!offer) return null;

  return (
    <Banner
      tone="accent"
      icon="clock"
      title={`Leave out ${offer.overdueCount} overdue tasks?`}
      text={`About ${formatCount(offer.comparisonCountWithOverdue, 'comparison')} with them, ${offer.comparisonCountWithoutOverdue} without. They stay in a section at the end of Today.`}
      actions={[
        { label: 'Leave them out', onPress: () => answerOverdueOffer(store, false) },
        { label: 'Keep them', onPress: () => answerOverdueOffer(store, true) },
      ]}
    />
  );
}
