import { Screen, ScreenHeader, SectionScrollView } from '@/design';
import { openEditor } from '@/shared/navigation';
import { useCardCounts } from '@/store/counts/useCardCounts';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { computeWordFrequencies, type TextRange } from '@/text';

import { CountingRulesSection } from './components/CountingRulesSection';
import { DetailsSection } from './components/DetailsSection';
import { LongestSentencesSection } from './components/LongestSentencesSection';
import { LookupSection } from './components/LookupSection';
import { RepetitionSection } from './components/RepetitionSection';
import { TotalsSection } from './components/TotalsSection';
import { useTextAnalysis } from './hooks/useTextAnalysis';

export function StatisticsScreen() {
  const cardId = useEditor((state) => state.cardId);
  const text = useEditor((state) => state.text);
  const highlightTerm = useEditor((state) => state.highlightTerm);
  const setQuery = useEditor((state) => state.setQuery);
  const selectRange = useEditor((state) => state.selectRange);
  const counts = useCardCounts(cardId, text);
  const frequencies = useTextAnalysis(text, computeWordFrequencies);

  function openTerm(term: string) {
    highlightTerm(term);
    openEditor(cardId);
  }

  function openSentence(sentence: TextRange) {
    setQuery('');
    selectRange(sentence);
    openEditor(cardId);
  }

  return (
    <Screen>
      <ScreenHeader title="Advanced" onBack={() => openEditor(cardId)} />
      <SectionScrollView>
        <TotalsSection counts={counts} />
        <LookupSection text={text} />
        <RepetitionSection
          text={text}
          wordCount={counts?.words}
          topWords={frequencies?.topWords}
          onSelectTerm={openTerm}
        />
        <DetailsSection
          text={text}
          counts={counts}
          uniqueWordCount={frequencies?.uniqueWordCount}
        />
        <LongestSentencesSection text={text} onSelectSentence={openSentence} />
        <CountingRulesSection />
      </SectionScrollView>
    </Screen>
  );
}
