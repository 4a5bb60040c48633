import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OccupancyCard } from '@/components/properties/OccupancyCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { QueryContent, ScrollContent } from '@/components/ui';
import { type Dashboard, useGetDashboardQuery } from '@/store/api';

import { ActionItemsPreview } from './ActionItemsPreview';
import { CountTiles } from './CountTiles';
import { EmailVerificationPrompt } from './EmailVerificationPrompt';
import { FirstStepsCard } from './FirstStepsCard';
import { RentCard } from './RentCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const query = useGetDashboardQuery();

  return (
    <TabScreen title={t('home.title')}>
      <ScrollContent onRefresh={query.refetch}>
        <EmailVerificationPrompt />
        <QueryContent query={query}>
          {(dashboard) => <DashboardSections dashboard={dashboard} />}
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}

function DashboardSections({ dashboard }: { dashboard: Dashboard }) {
  const { vacantUnitCount, rentedUnitCount, renewingUnitCount, firstSteps, actionGroups } =
    dashboard;
  const hasNoContracts = firstSteps?.hasContracts === false;
  const firstStepsCard = firstSteps && <FirstStepsCard firstSteps={firstSteps} />;

  return (
    <>
      {hasNoContracts && firstStepsCard}
      {vacantUnitCount !== null && rentedUnitCount !== null && renewingUnitCount !== null && (
        <OccupancyCard
          counts={{ vacantUnitCount, rentedUnitCount, renewingUnitCount }}
          onSelectStatus={(status) =>
            router.navigate({ pathname: '/properties', params: { status } })
          }
        />
      )}
      <CountTiles dashboard={dashboard} />
      {(actionGroups.length > 0 || !hasNoContracts) && <ActionItemsPreview groups={actionGroups} />}
      {!hasNoContracts && <RentCard dashboard={dashboard} />}
      {!hasNoContracts && firstStepsCard}
    </>
  );
}
