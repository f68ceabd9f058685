import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { getRegionName, isUsState, searchRegions } from '../../domain/regions';
import { regionValues, type Region } from '../../generated/api';
import { EmptyState, RadioRow, SearchField, Sheet, SheetList, type SheetControlProps } from '../ui';

interface RegionPickerSheetProps extends SheetControlProps {
  title: string;
  /** Defaults to every US state and country. */
  regions?: readonly Region[];
  selectedRegion: Region | null | undefined;
  /** Runs after `onClose`. */
  onSelect: (region: Region) => void;
}

function RegionList({
  title,
  regions = regionValues,
  selectedRegion,
  onSelect,
  onClose,
}: Omit<RegionPickerSheetProps, 'isOpen'>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = searchRegions(regions, query);
  const others = matches.filter((region) => region !== selectedRegion);
  return (
    <SheetList
      title={title}
      toolbar={<SearchField label="Search places" value={query} onChangeText={setQuery} />}
      sections={[
        { title: 'Selected', data: matches.filter((region) => region === selectedRegion) },
        {
          title: 'In the US',
          data: [...others.filter((region) => region === 'US'), ...others.filter(isUsState)],
        },
        {
          title: 'Other countries',
          data: others.filter((region) => region !== 'US' && !isUsState(region)),
        },
      ]}
      getKey={(region) => region}
      renderRow={(region) => (
        <RadioRow
          title={getRegionName(region)}
          isChecked={region === selectedRegion}
          onSelect={() => {
            onClose();
            onSelect(region);
          }}
        />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          tint="neutral"
          title="No places found"
          message="Check the spelling, or try fewer letters."
        />
      }
    />
  );
}

export function RegionPickerSheet({ isOpen, ...listProps }: RegionPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={listProps.onClose} isFullHeight>
      <RegionList {...listProps} />
    </Sheet>
  );
}
