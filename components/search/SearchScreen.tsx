import { skipToken } from '@reduxjs/toolkit/query';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  EmptyState,
  FilterChips,
  NoAccessScreen,
  Notice,
  QueryContent,
  ScrollContent,
  SearchField,
  SectionHeader,
  StackScreen,
} from '@/components/ui';
import { spacing } from '@/lib/theme';
import { type SearchResults, useSearchRecordsQuery } from '@/store/api';

import { SearchGroupRows } from './SearchGroupRows';
import { type SearchGroup, useSearchGroups } from './useSearchGroups';

export function SearchScreen() {
  const { t } = useTranslation();
  const groups = useSearchGroups();
  const [search, setSearch] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<SearchGroup>();
  const query = useSearchRecordsQuery(search ? { search, group: selectedGroup } : skipToken);

  function renderResults(results: SearchResults) {
    const matchedGroups = groups.filter((group) => results[group].length > 0);
    if (matchedGroups.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('common.states.noResultsTitle')}
          message={t('common.states.noResultsMessage')}
        />
      );
    }
    return matchedGroups.map((group) => {
      const isTruncated = results.truncatedGroups.includes(group);
      const seeAllAction = {
        label: t('common.actions.seeAll'),
        onPress: () => setSelectedGroup(group),
      };
      return (
        <Fragment key={group}>
          <SectionHeader
            title={t(`search.groups.${group}`)}
            action={!selectedGroup && isTruncated && seeAllAction}
          />
          <SearchGroupRows group={group} results={results} />
          {selectedGroup && isTruncated && <Notice message={t('search.truncated')} />}
        </Fragment>
      );
    });
  }

  if (groups.length === 0) {
    return <NoAccessScreen title={t('search.title')} />;
  }

  return (
    <StackScreen title={t('search.title')}>
      <View style={styles.filters}>
        <SearchField autoFocus placeholder={t('search.placeholder')} onSearch={setSearch} />
        {groups.length > 1 && (
          <FilterChips
            value={selectedGroup}
            onChange={setSelectedGroup}
            options={[
              { value: undefined, label: t('common.all') },
              ...groups.map((value) => ({ value, label: t(`search.groups.${value}`) })),
            ]}
          />
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        <ScrollContent>
          {search ? (
            <QueryContent query={query}>{renderResults}</QueryContent>
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('search.prompt.title')}
              message={t('search.prompt.message')}
            />
          )}
        </ScrollContent>
      </KeyboardAvoidingView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  results: { flex: 1 },
});
