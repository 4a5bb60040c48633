import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getModulePath } from '@/components/shell/modules';
import { TabScreen } from '@/components/shell/TabScreen';
import { useModules } from '@/components/shell/useModules';
import { ListRow, RowGroup, ScrollContent, StatusChip, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';

const GROUPS = ['work', 'company', 'personal'] as const;

export default function MoreScreen() {
  const { t } = useTranslation();
  const { formatIdentifier } = useFormatter();
  const user = useAppSelector(selectUser);
  const { membership } = useActiveCompany();
  const { moreModules } = useModules();
  const sections = GROUPS.map((group) => ({
    group,
    modules: moreModules.filter((module) => module.group === group),
  })).filter(({ modules }) => modules.length > 0);

  return (
    <TabScreen title={t('common.more.title')}>
      <ScrollContent>
        {user && (
          <RowGroup>
            <ListRow
              icon="person-outline"
              tone="accent"
              title={user.displayName}
              subtitle={formatIdentifier(user.email)}
              onPress={() => router.push('/account')}
              trailing={
                <StatusChip tone="neutral" label={t(`companies.roles.${membership.role}`)} />
              }
            />
          </RowGroup>
        )}
        {sections.map(({ group, modules }) => (
          <Fragment key={group}>
            <Text variant="captionStrong" color="muted" role="heading">
              {t(`common.more.groups.${group}`)}
            </Text>
            <RowGroup>
              {modules.map((module) => (
                <ListRow
                  key={module.name}
                  icon={module.icon}
                  tone={module.tone}
                  title={t(module.labelKey)}
                  onPress={() => router.navigate(getModulePath(module))}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollContent>
    </TabScreen>
  );
}
