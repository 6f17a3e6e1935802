import { GroupedSection } from '@/design';
import type { TextCounts } from '@/text';

import { ValueRow } from './ValueRow';

export function TotalsSection({ counts }: { counts: TextCounts | undefined }) {
  return (
    <GroupedSection title="Totals">
      <ValueRow label="Letters" value={counts?.letters} />
      <ValueRow label="Words" value={counts?.words} />
      <ValueRow label="Sentences" value={counts?.sentences} />
      <ValueRow label="Paragraphs" value={counts?.paragraphs} />
      <ValueRow label="Empty spaces" value={counts?.spaces} />
    </GroupedSection>
  );
}
