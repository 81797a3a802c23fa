import { Icon } from './Icon';

export function DisclosureIcon({ isExpanded }: { isExpanded: boolean }) {
  return <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} color="$captionColor" />;
}
