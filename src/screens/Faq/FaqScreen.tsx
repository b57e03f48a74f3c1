import { useState } from 'react';
import { BackHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { EmptyState } from '../../components/StateViews';
import { TextField } from '../../components/TextField';
import { useFaq } from '../../hooks/useAccount';
import type { Schemas } from '../../services/api/types';
import { radii, sizes } from '../../theme';
import { FaqItem } from './FaqItem';
import { searchFaq } from './searchFaq';

export function FaqScreen() {
  const faqQuery = useFaq();
  return (
    <Screen header={<BackHeader title="FAQ" />} onRefresh={faqQuery.refetch}>
      <QueryView
        query={faqQuery}
        skeleton={
          <>
            <Skeleton height={sizes.input} radius={radii.input} />
            <SkeletonRows rowCount={5} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {entries => <FaqList entries={entries} />}
      </QueryView>
    </Screen>
  );
}

function FaqList({ entries }: { entries: Schemas['FaqEntry'][] }) {
  const [query, setQuery] = useState('');
  const sections = searchFaq(entries, query);
  return (
    <>
      <TextField
        label="Search"
        placeholder="Try “battery”"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        trailing={<Icon name="magnify" color="textSecondary" />}
      />
      {sections.length === 0 && (
        <EmptyState
          icon="magnify"
          title="No answers found"
          message="Try fewer words, or different ones."
          action={{ label: 'Show all questions', onPress: () => setQuery('') }}
        />
      )}
      {sections.map(section => (
        <RowGroup key={section.title} label={section.title}>
          {section.entries.map(entry => (
            <FaqItem key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
