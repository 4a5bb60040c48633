import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type Action,
  ActionSheet,
  type IconName,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { chartColors, spacing } from '@/lib/theme';
import type { FirstSteps } from '@/store/api';

interface Step {
  name: keyof FirstSteps;
  icon: IconName;
  formPath: string;
  importKind?: 'units' | 'contracts' | 'cheques';
}

// prettier-ignore
const STEPS: Step[] = [
  { name: 'hasUnits', icon: 'business-outline', formPath: '/buildings/new', importKind: 'units' },
  { name: 'hasContracts', icon: 'document-text-outline', formPath: '/contracts/new', importKind: 'contracts' },
  { name: 'hasCheques', icon: 'wallet-outline', formPath: '/cheques/new', importKind: 'cheques' },
  { name: 'hasAccounts', icon: 'book-outline', formPath: '/accounting' },
  { name: 'hasColleagues', icon: 'people-outline', formPath: '/team/invite' },
];

export function FirstStepsCard({ firstSteps }: { firstSteps: FirstSteps }) {
  const { t } = useTranslation();
  const [openStep, setOpenStep] = useState<Step>();
  const doneCount = STEPS.filter(({ name }) => firstSteps[name]).length;

  function startStep(step: Step) {
    if (step.importKind) setOpenStep(step);
    else router.navigate(step.formPath);
  }

  function listActions(importKind: NonNullable<Step['importKind']>, formPath: string): Action[] {
    const importAction: Action = {
      label: t('home.steps.import'),
      icon: 'cloud-upload-outline',
      onPress: () => router.push(`/imports/new?kind=${importKind}`),
    };
    const formAction: Action = {
      label: t(`home.steps.formActions.${importKind}`),
      icon: 'add',
      onPress: () => router.navigate(formPath),
    };
    return [importAction, formAction];
  }

  return (
    <>
      <RowGroup>
        <View style={styles.header}>
          <Row>
            <Text variant="heading" role="heading" style={styles.title}>
              {t('home.steps.title')}
            </Text>
            <Text variant="label" color="primary">
              {t('home.steps.progress', { doneCount, stepCount: STEPS.length })}
            </Text>
          </Row>
          <ProgressBar
            label={t('home.steps.title')}
            segments={[{ fraction: doneCount / STEPS.length, color: chartColors.primary }]}
          />
        </View>
        {STEPS.map((step) =>
          firstSteps[step.name] ? (
            <ListRow
              key={step.name}
              icon="checkmark"
              tone="success"
              title={t(`home.steps.${step.name}.title`)}
              titleColor="muted"
              subtitle={t('common.actions.done')}
            />
          ) : (
            <ListRow
              key={step.name}
              icon={step.icon}
              title={t(`home.steps.${step.name}.title`)}
              subtitle={t(`home.steps.${step.name}.hint`)}
              onPress={() => startStep(step)}
            />
          ),
        )}
      </RowGroup>
      {openStep?.importKind && (
        <ActionSheet
          title={t(`home.steps.${openStep.name}.title`)}
          actions={listActions(openStep.importKind, openStep.formPath)}
          onClose={() => setOpenStep(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, padding: spacing.lg },
  title: { flexShrink: 1 },
});
