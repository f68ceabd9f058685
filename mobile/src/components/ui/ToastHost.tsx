import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastOptions } from '../../domain/toastOptions';
import { shadows, sizes } from '../../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompact } from './useIsCompact';

function ToastCapsule({ message, icon, action, isAnnouncementQueued }: ToastOptions): ReactElement {
  const maxLineCount = useIsCompact() ? 4 : 2;
  useAnnouncement(message, { isQueued: isAnnouncementQueued });
  return (
    <View
      className="mx-gutter min-h-touch flex-row items-center gap-2 rounded-sheet bg-toast px-4"
      style={shadows.floating}
    >
      {icon && <Icon icon={icon} size="button" color="accent" />}
      <Text
        role="alert"
        variant="small"
        weight="medium"
        color="onToast"
        numberOfLines={maxLineCount}
        className="my-2 shrink"
      >
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="accent"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  capsule: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCapsule {...props} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="capsule"
      config={TOAST_CONFIG}
      topOffset={top + sizes.header}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}
