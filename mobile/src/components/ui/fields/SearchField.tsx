import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { joinClasses } from '../joinClasses';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View
      className={joinClasses(
        'min-h-12 flex-row items-center rounded-full bg-fill pl-4 pr-1',
        className,
      )}
    >
      <Icon icon={Search} size="button" color="secondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="ml-3 flex-1 self-stretch py-3"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          color="secondary"
          icon={CircleX}
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
