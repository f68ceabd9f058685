import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

const TITLE_PROPS = {
  heading: { variant: 'heading' },
  label: { variant: 'small', weight: 'medium', color: 'secondary' },
} as const;

interface SectionHeaderProps {
  title: string;
  /** `heading` starts a section ("Saved"); `label` names a group of rows ("Today"). */
  variant?: keyof typeof TITLE_PROPS;
  subtitle?: string;
  action?: ReactNode;
  /** Omits the top margin, for the first element of a page. */
  isFirst?: boolean;
}

export function SectionHeader({
  title,
  variant = 'heading',
  subtitle,
  action,
  isFirst = false,
}: SectionHeaderProps): ReactElement {
  const isHeading = variant === 'heading';
  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-3',
        isHeading ? 'pb-3' : 'pb-2',
        !isFirst && (isHeading ? 'pt-7' : 'pt-5'),
      )}
    >
      <View className="flex-1">
        <Text role="heading" {...TITLE_PROPS[variant]}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {/* The negative margin keeps the action's touch target from making the header taller. */}
      {action && <View className="-my-2.5">{action}</View>}
    </View>
  );
}
