import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCareerSubtitle } from '../../domain/careerFigures';
import { isUsState } from '../../domain/regions';
import type { CareerSummary } from '../../generated/api';
import { IconTile, ListRow, Text, useIsCompact, type ListRowProps } from '../ui';
import { CATEGORY_STYLES } from './categoryStyles';
import { OutlookTag } from './OutlookTag';

/** A longer title needs the width that the outlook tag would take. */
const MAX_SHORT_TITLE_LENGTH = 32;

interface CareerRowProps extends Omit<ListRowProps, 'title'> {
  career: CareerSummary;
}

/** `trailing` replaces the outlook tag, and `children` go under the salary line. */
export function CareerRow({
  career,
  subtitle = formatCareerSubtitle(career),
  trailing,
  children,
  ...rowProps
}: CareerRowProps): ReactElement {
  const isStacked = useIsCompact() || career.title.length > MAX_SHORT_TITLE_LENGTH;
  const outlookTag = trailing ? null : <OutlookTag outlook={career.growthOutlook} />;
  // The state code makes the salary line too long to share its width with the tag.
  const isTagBesideTitle = outlookTag !== null && !isStacked && isUsState(career.region);
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_STYLES[career.category]} />}
      trailing={trailing ?? (isStacked || isTagBesideTitle ? null : outlookTag)}
      {...rowProps}
    >
      <View className="flex-row items-start gap-2">
        <Text weight="medium" className="flex-1">
          {career.title}
        </Text>
        {isTagBesideTitle && outlookTag}
      </View>
      <Text variant="small" color="secondary">
        {subtitle}
      </Text>
      {children}
      {isStacked && outlookTag && <View className="mt-1 flex-row">{outlookTag}</View>}
    </ListRow>
  );
}
