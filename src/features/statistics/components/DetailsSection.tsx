import { GroupedSection } from '@/design';
import { countCharactersWithSpaces, type TextCounts } from '@/text';
import { formatQuantity } from '@/utilities/formatCount';

import { estimateSeconds, formatDuration, selectRates } from '../durations';
import { ValueRow } from './ValueRow';

function formatAverageSentenceLength({ words, sentences }: TextCounts): string {
  return formatQuantity(sentences === 0 ? 0 : Math.round((words / sentences) * 10) / 10, 'word');
}

type DetailsSectionProps = {
  text: string;
  counts: TextCounts | undefined;
  uniqueWordCount: number | undefined;
};

export function DetailsSection({ text, counts, uniqueWordCount }: DetailsSectionProps) {
  const rates = selectRates(text);
  return (
    <GroupedSection
      title="More"
      footnote={`Reading at ${rates.reading} ${rates.unit} a minute, speaking at ${rates.speaking}.`}
    >
      <ValueRow
        label="Characters with spaces"
        value={counts && countCharactersWithSpaces(counts)}
      />
      <ValueRow label="Unique words" value={uniqueWordCount} />
      <ValueRow label="Average sentence" value={counts && formatAverageSentenceLength(counts)} />
      <ValueRow
        label="Reading time"
        value={counts && formatDuration(estimateSeconds(counts, rates, 'reading'))}
      />
      <ValueRow
        label="Speaking time"
        value={counts && formatDuration(estimateSeconds(counts, rates, 'speaking'))}
      />
    </GroupedSection>
  );
}
