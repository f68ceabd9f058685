import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isCareerProfile } from '../../domain/careerProfiles';
import { buildAdvisorRequest, buildFitRequest } from '../../domain/messageRequests';
import type { CareerSummary } from '../../generated/api';
import { useCounselors } from '../../queries/counselors';
import { StartConversationButton } from './StartConversationButton';

export function CareerActions({ career }: { career: CareerSummary }): ReactElement {
  const counselors = useCounselors().data;
  // A summary names no counselor, and the buttons must work before the profile loads.
  const counselorId = isCareerProfile(career)
    ? career.counselorId
    : counselors?.find(({ active, categories }) => active && categories.includes(career.category))
        ?.id;
  return (
    <View className="flex-row gap-2">
      <StartConversationButton
        label="Ask an advisor"
        variant="secondary"
        size="dense"
        className="shrink grow"
        counselorId={counselorId}
        message={buildAdvisorRequest(career)}
      />
      <StartConversationButton
        label="Check my fit"
        size="dense"
        className="shrink grow"
        counselorId={counselorId}
        message={buildFitRequest(career)}
      />
    </View>
  );
}
