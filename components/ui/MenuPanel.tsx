import { Fragment, memo } from 'react';
import { ScrollView } from 'react-native';
import { YStack } from 'tamagui';

import { Button } from './Button';
import { Card } from './Card';
import { Divider } from './Divider';
import { Heading } from './Heading';
import { type MenuItem, MenuRow } from './MenuRow';

const MAX_WIDTH = 440;

export interface MenuSection {
  title?: string;
  items: MenuItem[];
}

interface MenuPanelProps {
  isOpen: boolean;
  title?: string;
  sections: MenuSection[];
  onSelect: (item: MenuItem) => void;
  onCancel: () => void;
}

function MenuPanelContent({ title, sections, onSelect, onCancel }: MenuPanelProps) {
  const visibleSections = sections.filter((section) => section.items.length > 0);

  return (
    <Card width="100%" maxWidth={MAX_WIDTH} flexShrink={1} borderRadius="$sheet" overflow="hidden">
      {title !== undefined && (
        <>
          <Heading variant="row" marginHorizontal="$lg" marginVertical={14} numberOfLines={2}>
            {title}
          </Heading>
          <Divider />
        </>
      )}
      <ScrollView alwaysBounceVertical={false}>
        {visibleSections.map((section, sectionIndex) => (
          <Fragment key={sectionIndex}>
            {sectionIndex > 0 && <Divider />}
            <YStack paddingVertical="$xs">
              {section.title !== undefined && (
                <Heading variant="section" marginHorizontal="$lg" marginTop={10} marginBottom={2}>
                  {section.title}
                </Heading>
              )}
              {section.items.map((item, itemIndex) => (
                <MenuRow key={itemIndex} {...item} onPress={() => onSelect(item)} />
              ))}
            </YStack>
          </Fragment>
        ))}
      </ScrollView>
      <Divider />
      <Button label="Cancel" variant="tinted" backgroundColor="transparent" onPress={onCancel} />
    </Card>
  );
}

/** Skips rendering while closed, so the panel keeps its content as it fades out. */
export const MenuPanel = memo(MenuPanelContent, (_previousProps, nextProps) => !nextProps.isOpen);
