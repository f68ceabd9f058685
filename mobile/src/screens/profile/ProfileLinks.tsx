import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { IconTile, ListGroup, ListRow, SectionHeader } from '../../components/ui';
import { useSheets } from '../../hooks/useSheets';
import { useQuizSummary } from '../quiz/useQuizSummary';
import { HelpLineSheet } from '../shared/HelpLineSheet';
import { ExportRow } from './ExportRow';

export function ProfileLinks({ isOffline }: { isOffline: boolean }): ReactElement {
  const quizSummary = useQuizSummary();
  const { openSheet, getSheetProps } = useSheets<'helpLine'>();
  return (
    <>
      <SectionHeader title="Get better suggestions" />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={ClipboardList} tint="blue" />}
          title="Questions about you"
          subtitle="Interests, personality and work"
          trailingIcon={ChevronRight}
          onPress={() => router.navigate('/about-you')}
        />
        <ListRow
          leading={<IconTile icon={Sparkles} />}
          title="Interest quiz"
          subtitle={quizSummary ?? 'Takes about 3 minutes'}
          trailingIcon={ChevronRight}
          onPress={() => router.navigate('/quiz')}
        />
      </ListGroup>
      <SectionHeader title="Help and privacy" />
      <ListGroup>
        <ListRow
          icon={HeartHandshake}
          title="Get help now"
          trailingIcon={ChevronRight}
          onPress={() => openSheet('helpLine')}
        />
        <ListRow
          icon={Lock}
          title="Privacy"
          trailingIcon={ChevronRight}
          onPress={() => router.navigate('/privacy')}
        />
        <ExportRow isDisabled={isOffline} />
      </ListGroup>
      <HelpLineSheet {...getSheetProps('helpLine')} />
    </>
  );
}
