import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { playHaptic, Touchable, type SheetAction } from '../ui';

const PRESS_DELAY_MS = 150;
const LONG_PRESS_DELAY_MS = 300;

interface MessageFrameProps {
  /** What a screen reader says: the author, then the text. */
  label: string;
  /** Offered to screen readers, which can reach neither the long press nor nested links. */
  actions: Pick<SheetAction, 'label' | 'onPress' | 'isDisabled'>[];
  onLongPress: () => void;
  className?: string;
  children: ReactNode;
}

/** Makes the text of a message one accessible element with a long-press menu. */
export function MessageFrame({
  label,
  actions,
  onLongPress,
  className,
  children,
}: MessageFrameProps): ReactElement {
  const enabledActions = actions.filter(({ isDisabled }) => !isDisabled);
  return (
    <Touchable
      role="article"
      feedback="opacity"
      aria-label={label}
      accessibilityActions={enabledActions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        enabledActions.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      // Without a delay, the text would dim at the start of every scroll.
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => {
        playHaptic('selection');
        onLongPress();
      }}
      // The list leaves a tap on a touchable to that touchable.
      onPress={() => Keyboard.dismiss()}
      className={className}
    >
      {children}
    </Touchable>
  );
}
