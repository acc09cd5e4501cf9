import { useNavigation } from '@react-navigation/native';
import { Keyboard, View } from 'react-native';
import { AppText, CompactText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EntryCard } from '../../components/EntryCard';
import { layout } from '../../components/layout.styles';
import { useErrorReporter } from '../../hooks/useAction';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { useServices } from '../../hooks/useServices';
import { getActivity } from '../../rules/catalog';
import { toggleItem } from '../../rules/collections';
import { formatDate, formatDuration, formatTimeRange } from '../../rules/format';
import { formatNumber } from '../../rules/locale';
import { formatCount } from '../../rules/text';
import { findMatchIds, type SearchResults } from '../../services/repair/search';
import { useStyles } from './SearchResultList.styles';

interface SelectionProps {
  results: SearchResults;
  /** Null while the user is not selecting. */
  selectedIds: string[] | null;
  onSelectionChange(selectedIds: string[] | null): void;
}

function ResultSummary({ results, selectedIds, onSelectionChange }: SelectionProps) {
  const styles = useStyles();
  const services = useServices();
  const reportError = useErrorReporter();

  function startSelection() {
    Keyboard.dismiss();
    onSelectionChange([]);
  }

  function selectAll() {
    findMatchIds(services, results.query).then(onSelectionChange, reportError);
  }

  return (
    <View style={[layout.wrap, styles.summary]}>
      <AppText role="heading" variant="cardTitle">
        {selectedIds
          ? `${formatNumber(selectedIds.length)} selected`
          : `${formatCount(results.matchCount, 'entry', 'entries')} · ${formatDuration(results.totalMs)}`}
      </AppText>
      {selectedIds ? (
        <View style={layout.row}>
          <Button label="Select all" variant="link" onPress={selectAll} />
          <Button label="Done" variant="link" onPress={() => onSelectionChange(null)} />
        </View>
      ) : (
        <Button label="Select" variant="link" onPress={startSelection} />
      )}
    </View>
  );
}

export function SearchResultList({
  onEndReached,
  ...selectionProps
}: SelectionProps & { onEndReached(): void }) {
  const { results, selectedIds, onSelectionChange } = selectionProps;
  const navigation = useNavigation();
  const currency = useEarningsCurrency();

  function handleEntryPress(entryId: string) {
    if (selectedIds) {
      onSelectionChange(toggleItem(selectedIds, entryId));
    } else {
      navigation.navigate('EntryEditor', { entryId });
    }
  }

  return (
    <>
      <CompactText>
        <ResultSummary {...selectionProps} />
      </CompactText>
      <CardList
        key={results.query}
        data={results.entries}
        keyExtractor={entry => entry.id}
        onEndReached={results.entries.length < results.matchCount ? onEndReached : undefined}
        renderItem={({ item: entry }) => (
          <EntryCard
            entry={entry}
            activity={getActivity(results.catalog, entry.activityId)}
            timeText={`${formatDate(entry.start)} · ${formatTimeRange(entry)}`}
            currency={currency}
            isSelected={selectedIds?.includes(entry.id)}
            onPress={() => handleEntryPress(entry.id)}
          />
        )}
      />
    </>
  );
}
