import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../ui';

interface TagPickerProps {
  /** The accessible name of the group. */
  label: string;
  /** In lower case, as they are saved. */
  tags: string[];
  /** The default is a plus, so a chip keeps its width when the check mark replaces its icon. */
  icons?: Record<string, LucideIcon>;
  /** Entries that are not in `tags` follow them, as the user typed them. */
  selectedTags: string[];
  maxSelectedCount: number;
  onChange: (selectedTags: string[]) => void;
}

export function TagPicker({
  label,
  tags,
  icons,
  selectedTags,
  maxSelectedCount,
  onChange,
}: TagPickerProps): ReactElement {
  return (
    <ChipGroup label={label}>
      {[...new Set([...tags, ...selectedTags])].map((tag) => {
        const isSelected = selectedTags.includes(tag);
        return (
          <Chip
            key={tag}
            variant="selectable"
            label={tags.includes(tag) ? tag.charAt(0).toUpperCase() + tag.slice(1) : tag}
            icon={icons?.[tag] ?? Plus}
            isSelected={isSelected}
            isDisabled={!isSelected && selectedTags.length >= maxSelectedCount}
            onPress={() =>
              onChange(
                isSelected ? selectedTags.filter((other) => other !== tag) : [...selectedTags, tag],
              )
            }
          />
        );
      })}
    </ChipGroup>
  );
}
