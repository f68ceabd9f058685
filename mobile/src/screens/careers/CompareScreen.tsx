import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ActionSheet, Button, IconButton, StackScreen } from '../../components/ui';
import { MAX_COMPARED_CAREER_COUNT, MIN_COMPARED_CAREER_COUNT } from '../../domain/comparison';
import { buildComparisonRequest } from '../../domain/messageRequests';
import type { CareerSummary } from '../../generated/api';
import { useComparison } from '../../hooks/useComparison';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { CareerPickerSheet } from '../shared/CareerPickerSheet';
import { openCareer } from './careerNavigation';
import { CompareResults } from './CompareResults';
import { CompareSetup } from './CompareSetup';
import { StartConversationButton } from './StartConversationButton';

export function CompareScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { careerIds, setCareerIds, careers, sharedSpecialistId, profilesQuery } = useComparison();
  const { openSheet, getSheetProps } = useSheets<'add' | 'menu' | 'replace'>();
  const [menuCareer, setMenuCareer] = useState<CareerSummary>();
  const needsCareers = careerIds.length < MIN_COMPARED_CAREER_COUNT;

  function addCareer({ id }: CareerSummary): void {
    setCareerIds([...careerIds, id]);
  }

  function replaceCareer(replacement: CareerSummary): void {
    setCareerIds(careerIds.map((id) => (id === menuCareer?.id ? replacement.id : id)));
  }

  function openMenu(career: CareerSummary): void {
    setMenuCareer(career);
    openSheet('menu');
  }

  function renderFooter(): ReactElement | null {
    if (needsCareers)
      return <Button label="Search for a career" onPress={() => openSheet('add')} />;
    if (careers.length < MIN_COMPARED_CAREER_COUNT) return null;
    return (
      <StartConversationButton
        label="Talk it through"
        counselorId={sharedSpecialistId}
        message={buildComparisonRequest(careers)}
      />
    );
  }

  return (
    <StackScreen
      title="Compare"
      isOffline={!isOnline}
      footer={renderFooter()}
      action={
        careerIds.length < MAX_COMPARED_CAREER_COUNT && (
          <IconButton icon={Plus} label="Add a career" onPress={() => openSheet('add')} />
        )
      }
    >
      {/* The key resets the scroll offset when a career is added or removed. */}
      {needsCareers ? (
        <CompareSetup
          key={careerIds.length}
          career={careers[0]}
          onAdd={addCareer}
          onOpenMenu={openMenu}
        />
      ) : (
        <CompareResults
          key={careerIds.length}
          careers={careers}
          profilesQuery={profilesQuery}
          onOpenMenu={openMenu}
        />
      )}
      <CareerPickerSheet
        {...getSheetProps('add')}
        title="Add a career"
        excludedCareerIds={careerIds}
        onSelect={addCareer}
      />
      {menuCareer && (
        <>
          <ActionSheet
            {...getSheetProps('menu')}
            title={menuCareer.title}
            actions={[
              { label: 'View career', icon: BookOpen, onPress: () => openCareer(menuCareer.id) },
              { label: 'Replace', icon: ArrowLeftRight, onPress: () => openSheet('replace') },
              {
                label: 'Remove',
                icon: X,
                onPress: () => setCareerIds(careerIds.filter((id) => id !== menuCareer.id)),
              },
            ]}
          />
          <CareerPickerSheet
            {...getSheetProps('replace')}
            title="Replace with"
            excludedCareerIds={careerIds}
            onSelect={replaceCareer}
          />
        </>
      )}
    </StackScreen>
  );
}
