import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { useSignOutAction } from '@/components/account/useSignOutAction';
import { DailyEmailSwitch } from '@/components/home/DailyEmailSwitch';
import { Button, Card, DetailScreen, SegmentedTabs, SwitchRow, Text } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export default function PreferencesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const signOutAction = useSignOutAction();

  return (
    <DetailScreen title={t('settings.title')}>
      <Card>
        <Text variant="bodyStrong">{t('settings.language')}</Text>
        <SegmentedTabs
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={preferences.language}
          onChange={(language) => dispatch(preferencesChanged({ language }))}
        />
      </Card>
      <Card>
        <SwitchRow
          label={t('settings.westernDigits')}
          hint={t('settings.westernDigitsHint')}
          value={preferences.forceWesternDigits}
          onChange={(forceWesternDigits) => dispatch(preferencesChanged({ forceWesternDigits }))}
        />
      </Card>
      <Card>
        <Text variant="bodyStrong">{t('settings.appearance')}</Text>
        <SegmentedTabs
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={preferences.appearance}
          onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
        />
      </Card>
      <DailyEmailSwitch />
      <Button variant="secondary" {...signOutAction} />
      <Text variant="caption" color="muted" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </DetailScreen>
  );
}
