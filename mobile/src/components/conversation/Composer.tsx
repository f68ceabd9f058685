import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type Ref } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { limits } from '../../generated/limits';
import { shadows } from '../../theme/layout';
import { maxFontScale, typeScale } from '../../theme/typography';
import { ErrorText, Icon, Input, joinClasses, Text, Touchable } from '../ui';

const MAX_LENGTH = limits.SendMessageRequest.text.maxLength;
const COUNTER_MIN_LENGTH = 1_800;
const MAX_LINE_COUNT = 6;
/** Extends the touch target of the input to the edges of the pill. */
const INPUT_HIT_SLOP = { top: 14, bottom: 14, left: 18 };

function LengthCounter({ length }: { length: number }): ReactElement {
  const isTooLong = length > MAX_LENGTH;
  return (
    <View className="flex-row items-center justify-end gap-3 px-4">
      <ErrorText message={isTooLong ? 'Too long to send' : undefined} className="flex-1" />
      <Text variant="caption" color={isTooLong ? 'danger' : 'secondary'}>
        {length.toLocaleString('en-US')} / {MAX_LENGTH.toLocaleString('en-US')}
      </Text>
    </View>
  );
}

interface ComposerProps {
  inputRef: Ref<TextInput | null>;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. */
  onSend: (text: string) => void;
  /** When false, the user can still type. */
  canSend: boolean;
  isDisabled: boolean;
}

/** The input has no `maxLength`, which would silently cut pasted text. */
export function Composer({
  inputRef,
  text,
  onChangeText,
  onSend,
  canSend,
  isDisabled,
}: ComposerProps): ReactElement {
  // With the largest text, six lines would not fit above the keyboard.
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale.fixedLayout);
  const { lineHeight } = typeScale.body;
  const trimmedText = text.trim();
  const isSendEnabled = canSend && trimmedText !== '' && trimmedText.length <= MAX_LENGTH;
  // Each send remounts the input. When only `value` is cleared, iOS keeps the height of the sent
  // text, and a pending autocorrection restores that text as the keyboard closes.
  const [sendCount, setSendCount] = useState(0);

  function handleSend(): void {
    onSend(trimmedText);
    setSendCount(sendCount + 1);
  }

  return (
    <View className="gap-1">
      {trimmedText.length >= COUNTER_MIN_LENGTH && <LengthCounter length={trimmedText.length} />}
      <View
        className={joinClasses(
          'flex-row items-end rounded-field border border-border bg-surface py-1 pl-4 pr-1',
          isDisabled && 'opacity-40',
        )}
        style={shadows.control}
      >
        <Input
          key={sendCount}
          ref={inputRef}
          aria-label="Message"
          aria-disabled={isDisabled}
          placeholder="Ask about any career"
          multiline
          editable={!isDisabled}
          value={text}
          onChangeText={onChangeText}
          hitSlop={INPUT_HIT_SLOP}
          className="my-2.5 ml-0.5 mr-1 flex-1 py-0 web:[field-sizing:content]"
          style={{ lineHeight, maxHeight: lineHeight * fontScale * MAX_LINE_COUNT }}
        />
        <Touchable
          aria-label="Send"
          disabled={!isSendEnabled}
          onPress={handleSend}
          className="size-touch items-center justify-center"
        >
          <View
            className={joinClasses(
              'size-10 items-center justify-center rounded-full',
              isSendEnabled ? 'bg-accent' : 'bg-fill',
            )}
          >
            <Icon icon={ArrowUp} color={isSendEnabled ? 'onAccent' : 'secondary'} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}
