import { CenteredMessage } from '@/design';
import { FileXIcon } from '@/design/icons';

import { openCardList } from './navigation';

type NotFoundMessageProps = { title: string; description: string };

export function NotFoundMessage(messageProps: NotFoundMessageProps) {
  return (
    <CenteredMessage
      {...messageProps}
      icon={FileXIcon}
      action={{ label: 'Go to cards', onPress: openCardList }}
    />
  );
}
