import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/lib/theme';
import type { RecordOption } from '@/lib/validation';
import {
  type PagedArgs,
  type PagedEndpointName,
  type PagedItem,
  usePagedQuery,
} from '@/store/api/paging';

import { BottomSheet } from '../BottomSheet';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { PagedList } from '../lists/PagedList';
import { SearchField } from '../SearchField';

export interface CreateRecordSheetProps {
  /** The search text that found no match. */
  initialText: string;
  onCreated: (option: RecordOption) => void;
  onClose: () => void;
}

/** Where a picker finds its records and how it shows them. */
export interface RecordSource<Name extends PagedEndpointName> {
  endpointName: Name;
  args?: PagedArgs<Name>;
  icon: IconName;
  /** False for a list that is too short to need a search field. */
  hasSearch?: boolean;
  toOption: (item: PagedItem<Name>) => RecordOption;
  /** Offers to create a missing record without leaving the form. */
  creation?: { label: string; Sheet: ComponentType<CreateRecordSheetProps> } | false;
}

interface RecordPickerSheetProps<Name extends PagedEndpointName> {
  title: string;
  source: RecordSource<Name>;
  selectedIds?: string[];
  /** `item` is undefined for a record that was created in place. */
  onSelect: (option: RecordOption, item?: PagedItem<Name>) => void;
  onClose: () => void;
}

export function RecordPickerSheet<Name extends PagedEndpointName>({
  title,
  source: { endpointName, args, icon, hasSearch = true, toOption, creation },
  selectedIds = [],
  onSelect,
  onClose,
}: RecordPickerSheetProps<Name>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = usePagedQuery(endpointName, {
    ...args,
    search: search || undefined,
  } as PagedArgs<Name>);

  if (isCreating && creation) {
    return <creation.Sheet initialText={search} onCreated={onSelect} onClose={onClose} />;
  }

  function renderRecord(item: PagedItem<Name>) {
    const option = toOption(item);
    return (
      <ListRow
        icon={icon}
        title={option.label}
        subtitle={option.description}
        isSelected={selectedIds.includes(option.id)}
        onPress={() => onSelect(option, item)}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose} isFullHeight>
      {hasSearch && (
        <View style={styles.search}>
          <SearchField placeholder={t('common.actions.search')} onSearch={setSearch} />
        </View>
      )}
      {creation && (
        <ListRow
          icon="add"
          tone="neutral"
          title={creation.label}
          titleColor="primary"
          trailing={null}
          isDisabled={!isOnline}
          onPress={() => setIsCreating(true)}
        />
      )}
      <PagedList
        variant="plain"
        query={query}
        renderItem={renderRecord}
        isFiltered={search !== ''}
        emptyState={{ icon, title: t('common.states.nothingToChoose') }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
