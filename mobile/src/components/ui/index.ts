export { Button } from './Button';
export { Card } from './Card';
export { Chip } from './Chip';
export { ChipGroup } from './ChipGroup';
export { FitLabelText, FitRing } from './FitRing';
export { playHaptic } from './haptics';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { joinClasses } from './joinClasses';
export { Logo } from './Logo';
export { PageIntro } from './PageIntro';
export { ProgressBar } from './ProgressBar';
export { SectionHeader } from './SectionHeader';
export { Tag } from './Tag';
export { Text } from './Text';
export { TextButton } from './TextButton';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useIsCompact } from './useIsCompact';

export { ErrorText } from './fields/ErrorText';
export { FormTextField, type FormTextFieldProps } from './fields/FormTextField';
export { Input } from './fields/Input';
export { SearchField } from './fields/SearchField';
export { TextField } from './fields/TextField';

export { Fade } from './layout/Fade';
export { FormScreen } from './layout/FormScreen';
export { ScreenList } from './layout/ScreenList';
export { ScreenScrollView } from './layout/ScreenScrollView';
export { StackScreen } from './layout/StackScreen';
export { TabScreen } from './layout/TabScreen';
export { useBottomInset } from './layout/useBottomInset';
export { HomeHrefContext, useGoBack } from './layout/useGoBack';
export { useHardwareBack } from './layout/useHardwareBack';

export { ListGroup, ListGroupItem } from './lists/ListGroup';
export { ListRow, type ListRowProps } from './lists/ListRow';
export { SelectionMark } from './lists/SelectionMark';
export { CheckboxRow, RadioRow } from './lists/SelectionRows';

export { ActionSheet, type SheetAction } from './sheets/ActionSheet';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { OptionSheet } from './sheets/OptionSheet';
export { Sheet } from './sheets/Sheet';
export { SheetContent } from './sheets/SheetContent';
export { SheetList } from './sheets/SheetList';
export type { SheetControlProps } from './sheets/SheetModal';
export { SheetProvider } from './sheets/SheetProvider';
export { TextEditContent, TextEditSheet } from './sheets/TextEditSheet';
export { useSheetSubmit } from './sheets/useSheetSubmit';

export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/ErrorState';
export { NextPageStatus } from './states/NextPageStatus';
export { OfflineNotice } from './states/OfflineNotice';
export { QueryStatus } from './states/QueryStatus';
export { ListSkeleton, Skeleton, SkeletonBlock } from './states/Skeleton';

export { TabBar } from './tabBar/TabBar';

export { ToastHost } from './ToastHost';
