import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';
import { SPACING } from './tokens.ts';

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'error'>,
): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={{ paddingLeft: SPACING.gutter }}>
          <Icon icon={Search} color="muted" size={20} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
