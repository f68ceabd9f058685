import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isCareerProfile } from '../../../domain/careerProfiles';
import { listComparisonMetrics, listComparisonNotes } from '../../../domain/comparison';
import type { CareerProfile, CareerSummary } from '../../../generated/api';
import { Icon, ListGroup, SkeletonBlock, Text } from '../../ui';
import { StaleDataTag } from '../StaleDataTag';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';
import { ComparisonValue } from './ComparisonValue';
import { SalaryComparisonRow } from './SalaryComparisonRow';
import { useComparisonLayout, type ComparisonLayout } from './useComparisonLayout';

interface ComparisonTableProps {
  /** A career whose profile has not loaded shows only its title and salary. */
  careers: CareerSummary[];
  isLoading: boolean;
  renderFit: (profile: CareerProfile, layout: ComparisonLayout) => ReactElement;
  onOpenMenu: (career: CareerSummary) => void;
}

export function ComparisonTable({
  careers,
  isLoading,
  renderFit,
  onOpenMenu,
}: ComparisonTableProps): ReactElement {
  const layout = useComparisonLayout(careers);
  const profiles = careers.filter(isCareerProfile);
  const missingValue = isLoading ? (
    <SkeletonBlock className="my-1 h-3.5 w-16 rounded-full" />
  ) : (
    <Text color="secondary">—</Text>
  );
  return (
    <View>
      <ComparisonHeader careers={careers} layout={layout} onOpenMenu={onOpenMenu} />
      <ListGroup>
        <ComparisonRow
          careers={careers}
          layout={layout}
          label="Your fit"
          renderValue={(career) =>
            isCareerProfile(career) ? renderFit(career, layout) : missingValue
          }
        />
        <SalaryComparisonRow careers={careers} layout={layout} />
        {listComparisonMetrics(profiles).map(({ label, formatValue, isMet }) => (
          <ComparisonRow
            key={label}
            careers={careers}
            layout={layout}
            label={label}
            renderValue={(career) =>
              isCareerProfile(career) ? (
                <ComparisonValue
                  layout={layout}
                  careerTitle={career.title}
                  value={formatValue(career)}
                  isMet={isMet?.(career)}
                />
              ) : (
                missingValue
              )
            }
          />
        ))}
      </ListGroup>
      <View className="gap-2 px-4 pt-4">
        <StaleDataTag profiles={profiles} />
        {profiles.some(({ isEducationMet }) => isEducationMet) && (
          <View aria-hidden className="flex-row gap-1.5">
            <Icon icon={CircleCheck} size="inline" color="strongFit" />
            <Text variant="caption" color="secondary" className="flex-1">
              You have this level of education.
            </Text>
          </View>
        )}
        {listComparisonNotes(profiles).map((note) => (
          <Text key={note} variant="caption" color="secondary">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}
