import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

/** A centred loading state, for content that does not resemble the rows of a `Skeleton`. */
export function Spinner() {
  const { t } = useTranslation();

  return <ActivityIndicator aria-label={t('common.states.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
