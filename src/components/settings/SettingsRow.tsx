import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../styles';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

type Props = {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
};

export function SettingsRow({
  icon,
  isDestructive,
  isLoading,
  ...rowProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      leading={
        <Icon
          icon={icon}
          size="lg"
          color={isDestructive ? 'danger' : 'primary'}
        />
      }
      trailing={
        isLoading ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon icon={ChevronRight} color="textSecondary" isDirectional />
        )
      }
      {...rowProps}
    />
  );
}
