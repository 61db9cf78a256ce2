import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {spacing, useColors} from '../../styles';

export function LoadingState(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {padding: spacing.xxl},
});
