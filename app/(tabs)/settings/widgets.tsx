export { WidgetGuideScreen as default } from '@/components/settings/widgetGuide/WidgetGuideScreen';
