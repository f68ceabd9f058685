import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCareerSubtitle } from '../../domain/careerFigures';
import type { CareerSummary } from '../../generated/api';
import { IconTile, ListRow, useIsCompact, type ListRowProps } from '../ui';
import { CATEGORY_STYLES } from './categoryStyles';
import { OutlookTag } from './OutlookTag';

interface CareerRowProps extends ListRowProps {
  career: CareerSummary;
}

/** `trailing` replaces the outlook tag, and `children` go under the salary line. */
export function CareerRow({
  career,
  trailing,
  children,
  ...rowProps
}: CareerRowProps): ReactElement {
  const isCompact = useIsCompact();
  const outlookTag = trailing ? null : <OutlookTag outlook={career.growthOutlook} />;
  return (
    <ListRow
      title={career.title}
      subtitle={formatCareerSubtitle(career)}
      leading={<IconTile {...CATEGORY_STYLES[career.category]} />}
      trailing={trailing ?? (isCompact ? null : outlookTag)}
      {...rowProps}
    >
      {children}
      {isCompact && outlookTag && <View className="mt-1 flex-row">{outlookTag}</View>}
    </ListRow>
  );
}
