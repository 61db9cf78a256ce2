import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';
import {useColors} from '../../styles';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {useInputStyles} from './inputStyles';

type Props = {
  /** The placeholder, and the name that a screen reader announces. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useInputStyles();
  const colors = useColors();
  const isRightToLeft = useIsRightToLeft();
  return (
    <View style={styles.frame}>
      <View style={styles.leading}>
        <Icon icon={Search} color="textSecondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, isRightToLeft && styles.rightToLeftInput]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size="md"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
