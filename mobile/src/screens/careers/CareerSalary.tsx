import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { SalaryCard } from '../../components/careers/detail/SalaryCard';
import { SalaryNotes } from '../../components/careers/detail/SalaryNotes';
import { RegionPickerSheet } from '../../components/careers/RegionPickerSheet';
import { Chip, Tag, Text } from '../../components/ui';
import { isCareerProfile } from '../../domain/careerProfiles';
import { getRegionName } from '../../domain/regions';
import type { CareerSummary, Region } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { useCareer } from '../../queries/careers';
import { SectionStatus } from '../shared/SectionStatus';

/** The salary card and its state picker. The figures on show stay until those of another state load. */
export function CareerSalary({ career }: { career: CareerSummary }): ReactElement {
  const isOnline = useIsOnline();
  const { openSheet, getSheetProps } = useSheets<'region'>();
  const [selectedRegion, setSelectedRegion] = useState<Region>();
  const regionQuery = useCareer(career.id, selectedRegion);
  const shownCareer = regionQuery.data ?? career;
  const profile = isCareerProfile(shownCareer) ? shownCareer : undefined;
  const states = profile?.availableRegions ?? [];
  const regionName = getRegionName(shownCareer.region);

  function renderRegionStatus(region: Region): ReactElement {
    const subject = `salaries for ${getRegionName(region)}`;
    return (
      <SectionStatus
        query={{
          ...regionQuery,
          data: regionQuery.isPlaceholderData ? undefined : regionQuery.data,
        }}
        subject={subject}
        skeleton={
          <Text role="status" variant="caption" weight="medium">
            Loading {subject}…
          </Text>
        }
      />
    );
  }

  return (
    <>
      <SalaryCard
        range={shownCareer}
        regionControl={
          isOnline && states.length > 0 ? (
            <Chip
              label={regionName}
              aria-label={`${regionName}, change state`}
              trailingIcon={ChevronDown}
              onPress={() => openSheet('region')}
            />
          ) : (
            <Tag label={regionName} icon={MapPin} />
          )
        }
      >
        {selectedRegion && renderRegionStatus(selectedRegion)}
        {profile ? (
          <SalaryNotes profile={profile} />
        ) : (
          <Text variant="caption" color="secondary">
            {career.currency}
          </Text>
        )}
      </SalaryCard>
      <RegionPickerSheet
        {...getSheetProps('region')}
        title="Show salaries for"
        regions={['US', ...states]}
        selectedRegion={shownCareer.region}
        onSelect={setSelectedRegion}
      />
    </>
  );
}
