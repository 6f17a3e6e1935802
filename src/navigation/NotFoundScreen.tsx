import { Screen } from '@/design';
import { NotFoundMessage } from '@/shared/NotFoundMessage';

export function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundMessage title="Nothing here" description="That link doesn't lead to a screen." />
    </Screen>
  );
}
