import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PlanSummaryCard } from '../../components/plans/PlanSummaryCard';
import { AccountRow, AccountRowSkeleton } from '../../components/profile/AccountRow';
import { useAccount } from '../../queries/account';
import { usePlans } from '../../queries/plans';
import { SectionStatus } from '../shared/SectionStatus';

export function ProfileHeader(): ReactElement {
  const accountQuery = useAccount();
  const plansQuery = usePlans();
  return (
    <View className="gap-4">
      {accountQuery.data ? (
        <AccountRow account={accountQuery.data} onPress={() => router.navigate('/account')} />
      ) : (
        <SectionStatus
          query={accountQuery}
          subject="your account"
          skeleton={<AccountRowSkeleton />}
        />
      )}
      {/* Many users have no plan, so plans get no skeleton. */}
      {plansQuery.isError && <SectionStatus query={plansQuery} subject="your plans" />}
      {plansQuery.data?.length ? (
        <View className="gap-2">
          {plansQuery.data.map((plan) => (
            <PlanSummaryCard
              key={plan.id}
              plan={plan}
              onPress={() => router.navigate(`/plan/${plan.id}`)}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}
