import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CounselorAvatar } from '../../components/counselors/CounselorAvatar';
import {
  Button,
  ListGroup,
  OfflineNotice,
  QueryStatus,
  RadioRow,
  SectionHeader,
  Sheet,
  SheetContent,
  type SheetControlProps,
} from '../../components/ui';
import { GENERAL_COUNSELOR_ID, listActiveCounselors } from '../../domain/counselors';
import type { Counselor } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartConversation } from '../../hooks/useStartConversation';
import { useAccount } from '../../queries/account';
import { useCounselors } from '../../queries/counselors';

function CounselorPicker({ onClose }: Pick<SheetControlProps, 'onClose'>): ReactElement {
  const [selectedId, setSelectedId] = useState(GENERAL_COUNSELOR_ID);
  const isOnline = useIsOnline();
  const { startConversation, isStarting } = useStartConversation();
  const specialistId = useAccount().data?.specialistCounselorId;
  const counselorsQuery = useCounselors();
  const [generalCounselor, ...specialists] = listActiveCounselors(
    counselorsQuery.data ?? [],
    specialistId,
  );

  function getSubtitle({ id, specialization }: Counselor): string {
    if (id === GENERAL_COUNSELOR_ID) return 'Not sure yet? Start here';
    return id === specialistId ? `${specialization} · Your field` : specialization;
  }

  function renderRow(counselor: Counselor): ReactElement {
    return (
      <RadioRow
        key={counselor.id}
        title={counselor.name}
        subtitle={getSubtitle(counselor)}
        leading={<CounselorAvatar avatar={counselor.avatar} />}
        isChecked={counselor.id === selectedId}
        onSelect={() => setSelectedId(counselor.id)}
      />
    );
  }

  return (
    <SheetContent
      title="Who do you want to talk to?"
      description="Every counselor is an AI."
      footer={
        <>
          {!isOnline && <OfflineNotice />}
          <Button
            label="Start chat"
            isLoading={isStarting}
            isDisabled={!isOnline}
            onPress={() => startConversation({ counselorId: selectedId }).then(onClose)}
          />
        </>
      }
    >
      {generalCounselor ? (
        <View role="radiogroup" aria-label="Counselor">
          <ListGroup>{renderRow(generalCounselor)}</ListGroup>
          {specialists.length > 0 && <SectionHeader variant="label" title="Specialists" />}
          <ListGroup>{specialists.map(renderRow)}</ListGroup>
        </View>
      ) : (
        <QueryStatus query={counselorsQuery} subject="the counselors" />
      )}
    </SheetContent>
  );
}

export function CounselorPickerSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <CounselorPicker onClose={onClose} />
    </Sheet>
  );
}
