import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ATTRIBUTE_DETAILS,
  getValueLabel,
  listAttributeOptions,
  parseRegion,
  type FactValue,
  type PickerAttribute,
} from '../../domain/factAttributes';
import { RegionPickerSheet } from '../careers/RegionPickerSheet';
import { IconButton, ListRow, OptionSheet } from '../ui';

const ATTRIBUTE_ICONS: Record<PickerAttribute, LucideIcon> = {
  ageBand: Cake,
  region: MapPin,
  educationLevel: GraduationCap,
  maxTrainingMonths: Clock,
};

interface AttributePickerProps {
  attribute: PickerAttribute;
  value: FactValue;
  onSelect: (value: FactValue) => void;
  /** Adds a Clear button. */
  onClear?: () => void;
}

/** A row of a `ListGroup` that shows the value of an attribute and opens its picker. */
export function AttributePicker({
  attribute,
  value,
  onSelect,
  onClear,
}: AttributePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, title } = ATTRIBUTE_DETAILS[attribute];
  const sheetProps = { isOpen, onClose: () => setIsOpen(false), title, onSelect };
  return (
    <View className="flex-row items-center bg-fill">
      <View className="flex-1">
        <ListRow
          icon={ATTRIBUTE_ICONS[attribute]}
          title={label}
          subtitle={getValueLabel(attribute, value)}
          trailingIcon={onClear ? undefined : ChevronRight}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {onClear && (
        <IconButton
          variant="plain"
          color="secondary"
          className="mr-1"
          icon={CircleX}
          label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
        />
      )}
      {attribute === 'region' ? (
        <RegionPickerSheet {...sheetProps} selectedRegion={parseRegion(value)} />
      ) : (
        <OptionSheet
          {...sheetProps}
          options={listAttributeOptions(attribute, value)}
          selectedValue={value}
        />
      )}
    </View>
  );
}
