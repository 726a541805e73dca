import { IconButton } from '../buttons/IconButton';
import { Input } from './Input';

export function SearchInput({ value, onChangeText, ...inputProps }) {
  return (
    <Input
      role="searchbox"
      icon="search-outline"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            label="Clear"
            size={18}
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
