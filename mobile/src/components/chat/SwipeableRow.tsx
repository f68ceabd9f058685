import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ColorName } from '../../theme/colors';
import { maxFontScale } from '../../theme/typography';
import { Icon, joinClasses, Text, Touchable } from '../ui';
import type { ConversationAction, ConversationActionName } from './conversationActions';

const BUTTON_STYLES: Record<ConversationActionName, { className: string; color: ColorName }> = {
  rename: { className: 'bg-border', color: 'primary' },
  toggleArchive: { className: 'bg-primary', color: 'page' },
  delete: { className: 'bg-danger', color: 'page' },
};

interface SwipeButtonProps {
  action: ConversationAction;
  onPress: () => void;
}

function SwipeButton({ action, onPress }: SwipeButtonProps): ReactElement {
  const { className, color } = BUTTON_STYLES[action.name];
  return (
    <Touchable
      feedback="opacity"
      onPress={onPress}
      className={joinClasses('flex-1 items-center justify-center gap-1', className)}
    >
      <Icon icon={action.icon} size="button" color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={maxFontScale.fixedLayout}
      >
        {action.label}
      </Text>
    </Touchable>
  );
}

export interface SwipeableRowProps {
  /** An empty array disables the swipe. */
  actions: ConversationAction[];
  onAction: (name: ConversationActionName) => void;
  /** The row closes when this becomes false, which lets a list keep one row open. */
  isSwiped: boolean;
  onSwipeChange: (isSwiped: boolean) => void;
  children: ReactNode;
}

export function SwipeableRow({
  actions,
  onAction,
  isSwiped,
  onSwipeChange,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const windowWidth = useWindowDimensions().width;
  // A closed row renders no buttons, because a screen reader would focus them behind it.
  const [areButtonsVisible, setAreButtonsVisible] = useState(false);
  const isEnabled = actions.length > 0;
  const shouldClose = areButtonsVisible && !(isSwiped && isEnabled);
  useEffect(() => {
    if (shouldClose) swipeableRef.current?.close();
  }, [shouldClose]);

  function handleSwipeChange(isOpen: boolean): void {
    setAreButtonsVisible(isOpen);
    onSwipeChange(isOpen);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      // A closed row ignores rightward drags, which belong to the iOS back gesture.
      dragOffsetFromLeftEdge={isSwiped ? undefined : windowWidth}
      onSwipeableOpenStartDrag={() => handleSwipeChange(true)}
      onSwipeableClose={() => handleSwipeChange(false)}
      renderRightActions={() => (
        // Swipeable measures this width when the drag starts, before the buttons render.
        <View className="w-56 flex-row">
          {areButtonsVisible &&
            actions.map((action) => (
              <SwipeButton
                key={action.name}
                action={action}
                onPress={() => {
                  onSwipeChange(false);
                  onAction(action.name);
                }}
              />
            ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
