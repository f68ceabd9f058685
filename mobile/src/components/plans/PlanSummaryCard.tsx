import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPlanProgress, isPlanFinished } from '../../domain/plans';
import type { Plan } from '../../generated/api';
import { Card, Icon, IconTile, Text } from '../ui';

interface PlanSummaryCardProps {
  plan: Plan;
  onPress: () => void;
}

export function PlanSummaryCard({ plan, onPress }: PlanSummaryCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <View className="-my-1 flex-row items-center gap-3">
        <IconTile icon={isPlanFinished(plan) ? PartyPopper : ListChecks} />
        <View className="flex-1">
          <Text weight="medium">{plan.title}</Text>
          <Text variant="small" color="secondary">
            {formatPlanProgress(plan)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size="button" color="secondary" />
      </View>
    </Card>
  );
}
