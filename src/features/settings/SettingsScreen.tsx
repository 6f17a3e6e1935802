import { Screen, ScreenHeader, SectionScrollView } from '@/design';
import { openCardList } from '@/shared/navigation';

import { AboutSection } from './components/AboutSection';
import { AppearanceSection } from './components/AppearanceSection';
import { ExportSection } from './components/ExportSection';
import { TransferSection } from './components/TransferSection';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={openCardList} />
      <SectionScrollView>
        <AppearanceSection />
        <TransferSection />
        <ExportSection />
        <AboutSection />
      </SectionScrollView>
    </Screen>
  );
}
