import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { IconTile, ListRow } from '../../components/ui';
import { useQuizSummary } from './useQuizSummary';

const TITLE = 'Interest quiz';

interface QuizRowProps {
  /** Shown until the quiz has progress or a result. */
  invitation?: { title: string; subtitle: string };
}

export function QuizRow({
  invitation = { title: TITLE, subtitle: 'About 3 minutes' },
}: QuizRowProps): ReactElement {
  const summary = useQuizSummary();
  return (
    <ListRow
      {...(summary ? { title: TITLE, subtitle: summary } : invitation)}
      leading={<IconTile icon={Sparkles} />}
      trailingIcon={ChevronRight}
      onPress={() => router.navigate('/quiz')}
    />
  );
}
