import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { DetailScreen, type QueryResult, SegmentedTabs } from '@/components/ui';
import type { CaseResponse } from '@/store/api';

import { CaseHearings } from './CaseHearings';
import { CaseLinks } from './CaseLinks';
import { CaseNoteSheet } from './CaseNoteSheet';
import { CaseSummaryCard } from './CaseSummaryCard';
import { CaseTimeline } from './CaseTimeline';
import { CaseTransitionSheet } from './CaseTransitionSheet';
import { HearingSheet } from './HearingSheet';
import { type CaseSheet, useCaseActions } from './useCaseActions';

const TABS = ['timeline', 'hearings', 'files'] as const;

interface CaseDetailProps {
  legalCase: CaseResponse;
  query: QueryResult<CaseResponse>;
}

export function CaseDetail({ legalCase, query }: CaseDetailProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('timeline');
  const [sheet, setSheet] = useState<CaseSheet>();
  const actions = useCaseActions(legalCase, setSheet);

  function renderSheet(openSheet: CaseSheet) {
    const props = { caseId: legalCase.id, onClose: () => setSheet(undefined) };
    switch (openSheet) {
      case 'hearing':
        return <HearingSheet {...props} initialCourt={legalCase.lastCourt} />;
      case 'note':
        return <CaseNoteSheet {...props} />;
      default:
        return <CaseTransitionSheet {...props} transition={openSheet} />;
    }
  }

  return (
    <DetailScreen title={t('cases.detailTitle')} query={query} {...actions}>
      <CaseSummaryCard legalCase={legalCase} />
      <CaseLinks legalCase={legalCase} />
      <SegmentedTabs
        options={TABS.map((value) => ({ value, label: t(`cases.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'timeline' && <CaseTimeline caseId={legalCase.id} />}
      {tab === 'hearings' && <CaseHearings caseId={legalCase.id} />}
      {tab === 'files' && (
        <AttachmentSection parentType="case" parentId={legalCase.id} hasHeader={false} />
      )}
      {sheet && renderSheet(sheet)}
    </DetailScreen>
  );
}
