import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { use, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { maxFontScale, typeScale } from '../../../theme/typography';
import { useThemeColors } from '../../../theme/useThemeColors';
import { joinClasses } from '../joinClasses';
import { HasSheetOpenedContext } from '../sheets/SheetModal';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
}

/** A themed text input without a frame, for pages and sheets alike. */
export function Input({
  ref,
  autoFocus = false,
  className,
  style,
  onFocus,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const sheet = useBottomSheetInternal(true);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // Focusing while a sheet is still off screen would scroll it out of position.
  const hasSheetOpened = use(HasSheetOpenedContext);
  useEffect(() => {
    // With reduced motion a browser's sheet reports its opening before it moves.
    const input: { focus: (options: { preventScroll: boolean }) => void } | null = inputRef.current;
    if (autoFocus && hasSheetOpened) input?.focus({ preventScroll: true });
  }, [autoFocus, hasSheetOpened]);

  return (
    <TextInput
      ref={inputRef}
      // Unlike `focus()`, this waits until a pushed screen is attached to the window.
      autoFocus={autoFocus && !sheet}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={maxFontScale.body}
      className={joinClasses('min-w-0 px-0 font-regular text-primary outline-none', className)}
      // `text-body` also sets lineHeight, which moves single-line text off center on iOS.
      style={[{ fontSize: typeScale.body.fontSize }, style]}
      onFocus={(event) => {
        // A sheet avoids the keyboard only after one of its inputs registers as the target.
        const { target } = event.nativeEvent;
        sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
        onFocus?.(event);
      }}
      {...inputProps}
    />
  );
}
