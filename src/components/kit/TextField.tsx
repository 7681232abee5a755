import { Input, InputField } from '@gluestack-ui/themed';
import { useRef, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { themedStyles, useColors } from '../../theme/context';
import { fonts, radius, sizes, space, typeScale } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ ref, label, icon, isInvalid, trailing, style, ...input }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Input isInvalid={isInvalid} style={StyleSheet.flatten([styles.field, style])}>
      {icon && <Icon name={icon} size={18} color="inkMuted" />}
      <InputField
        // gluestack types this ref as the input's props, though it is the input.
        ref={ref as ComponentProps<typeof InputField>['ref']}
        aria-label={label}
        placeholderTextColor={colors.inkMuted}
        selectionColor={colors.accent}
        {...input}
        style={styles.input}
      />
      {trailing}
    </Input>
  );
}

export function SearchField(props: Props & { value: string; onChangeText(text: string): void }) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);

  function startAgain() {
    props.onChangeText('');
    field.current?.focus();
  }

  const clear = (
    <IconButton icon="close-circle" iconSize={18} tone="muted" label={t('common.clearText')} onPress={startAgain} />
  );
  return (
    <TextField
      ref={field}
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    height: 'auto',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  input: {
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
  },
}));
