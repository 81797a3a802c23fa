import { MessageSheet } from '@/components/app/MessageSheet';

import { useMissingTaskMessage } from './useMissingTaskMessage';

export function MissingTaskSheet({ title, taskId = '' }: { title: string; taskId?: string }) {
  const message = useMissingTaskMessage(taskId);

  return <MessageSheet sheetTitle={title} {...message} />;
}
