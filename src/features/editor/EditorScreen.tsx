import { Screen } from '@/design';
import { SaveFailureBanner } from '@/shared/SaveFailureBanner';

import { CountStrip } from './components/CountStrip';
import { EditorHeader } from './components/EditorHeader';
import { SearchBar } from './components/SearchBar';
import { TextSurface } from './components/TextSurface';

/** Holds no state: each part subscribes to what it shows, so a keystroke renders few of them. */
export function EditorScreen() {
  return (
    <Screen footer={<SearchBar />}>
      <EditorHeader />
      <CountStrip />
      <SaveFailureBanner />
      <TextSurface />
    </Screen>
  );
}
