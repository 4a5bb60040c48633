import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, FormScrollView, Screen, Text } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/lib/i18n/language';
import { spacing } from '@/lib/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** The link to the other way in, under the form. */
  alternative?: { prompt: string; label: string; onPress: () => void };
}

export function AuthScreen({ title, subtitle, children, alternative }: AuthScreenProps) {
  const dispatch = useAppDispatch();
  const otherLanguage = useAppSelector((state) =>
    state.preferences.language === 'ar' ? 'en' : 'ar',
  );

  return (
    <Screen>
      <FormScrollView>
        <View style={styles.languageSwitch}>
          <Chip
            icon="language-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => dispatch(preferencesChanged({ language: otherLanguage }))}
          />
        </View>
        <View style={styles.heading}>
          <Image source={require('@/assets/images/logo.png')} alt="" style={styles.logo} />
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="muted">{subtitle}</Text>
        </View>
        {children}
        {alternative && (
          <View style={styles.alternative}>
            <Text color="muted">{alternative.prompt}</Text>
            <Button
              variant="text"
              label={alternative.label}
              isAvailableOffline
              onPress={alternative.onPress}
            />
          </View>
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { alignItems: 'flex-end', marginTop: spacing.xs },
  heading: { gap: spacing.xs, marginTop: spacing.lg, marginBottom: spacing.sm },
  logo: { width: 64, height: 64, marginBottom: spacing.sm },
  alternative: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});
