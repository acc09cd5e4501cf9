import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { SearchField } from '../../components/TextField';
import { LIST_PAGE_SIZE } from '../../constants/repair';
import { useQuery } from '../../hooks/useQuery';
import { searchEntries } from '../../services/repair/search';
import { SearchResultList } from './SearchResultList';
import { SelectionActions } from './SelectionActions';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(LIST_PAGE_SIZE);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const { data: results, error } = useQuery(searchEntries, query, limit);
  const matches = results && results.matchCount > 0 && !error ? results : null;

  function changeQuery(text: string) {
    setQuery(text);
    setLimit(LIST_PAGE_SIZE);
    setSelectedIds(null);
  }

  return (
    <StackScreen
      title="Search"
      isScrollable={!matches}
      headerContent={
        <SearchField
          label="Notes and activities"
          value={query}
          onChangeText={changeQuery}
          autoFocus
        />
      }
      footer={
        matches &&
        selectedIds && (
          <SelectionActions
            entryIds={selectedIds}
            catalog={matches.catalog}
            onDone={() => setSelectedIds(null)}
          />
        )
      }
    >
      <QueryError error={error} />
      {matches && (
        <SearchResultList
          results={matches}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
          onEndReached={() => setLimit(matches.entries.length + LIST_PAGE_SIZE)}
        />
      )}
      {!matches && !error && (
        <EmptyState
          icon={Search}
          title={results ? 'No matches' : 'Search all your history'}
          hint={
            results
              ? 'Check the spelling, or try fewer words.'
              : 'Type a word from a note or an activity’s name to see its entries and their total.'
          }
        />
      )}
    </StackScreen>
  );
}
