import { GroupedSection } from '@/design';
import { FilePdfIcon } from '@/design/icons';

import { SettingRow } from './SettingRow';

export function ExportSection() {
  return (
    <GroupedSection title="Export">
      <SettingRow
        name="paperSize"
        icon={FilePdfIcon}
        title="PDF paper"
        choices={[
          { value: 'letter', label: 'Letter' },
          { value: 'a4', label: 'A4' },
        ]}
      />
    </GroupedSection>
  );
}
