import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { IconTile, ListGroup, ListRow, SectionHeader } from '../../components/ui';
import { useSheets } from '../../hooks/useSheets';
import { QuizRow } from '../quiz/QuizRow';
import { HelpLineSheet } from '../shared/HelpLineSheet';
import { ExportRow } from './ExportRow';

export function ProfileLinks({ isOffline }: { isOffline: boolean }): ReactElement {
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
        <QuizRow />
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
