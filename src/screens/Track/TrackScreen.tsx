import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { LiveDuration } from '../../components/LiveDuration';
import { QueryError } from '../../components/QueryError';
import { useQuery } from '../../hooks/useQuery';
import { getActivity, listUnarchivedActivities } from '../../rules/catalog';
import { sumValues } from '../../rules/collections';
import { isTicking } from '../../rules/entryTiming';
import { formatWeekdayAndDate } from '../../rules/format';
import { loadTrackState, type TrackState } from '../../services/track';
import { ActivityGrid } from './ActivityGrid';
import { ContinueBar, IdleBar, RunningBar } from './RunningBar';

function DaySummary({ state: { loadedAt, running, todayTotals } }: { state: TrackState }) {
  return (
    <>
      {formatWeekdayAndDate(loadedAt)} ·{' '}
      <LiveDuration
        durationMs={sumValues(Object.values(todayTotals))}
        measuredAt={running && isTicking(running) ? loadedAt : null}
      />{' '}
      today
    </>
  );
}

function TimerPanel({
  state: { catalog, running, continuableActivityId, loadedAt },
}: {
  state: TrackState;
}) {
  if (running) {
    return (
      <RunningBar
        entry={running}
        activityName={getActivity(catalog, running.activityId).name}
        now={loadedAt}
      />
    );
  }
  if (continuableActivityId !== null) {
    return <ContinueBar activityName={getActivity(catalog, continuableActivityId).path} />;
  }
  return listUnarchivedActivities(catalog).length > 0 ? <IdleBar /> : null;
}

export function TrackScreen() {
  const navigation = useNavigation();
  const { data: state, error } = useQuery(loadTrackState);
  const openNewActivity = () => navigation.navigate('ActivityEditor', {});
  const isEmpty = state?.catalog.activities.length === 0;

  return (
    <View style={layout.fill}>
      <Header
        title="Track"
        caption={state ? <DaySummary state={state} /> : ' '}
        actions={
          <IconButton icon={Plus} label="New activity" variant="header" onPress={openNewActivity} />
        }
      >
        {state && <TimerPanel state={state} />}
      </Header>
      {state && !isEmpty && !error ? (
        <ActivityGrid state={state} />
      ) : (
        <ScrollView contentContainerStyle={layout.screenContent}>
          <QueryError error={error} />
          {isEmpty && (
            <EmptyState
              icon={Timer}
              title="Where does your time go?"
              hint="Add something you do, like work, reading or sleep. Then one tap starts its timer."
              action={{ label: 'Create your first activity', onPress: openNewActivity }}
            />
          )}
        </ScrollView>
      )}
    </View>
  );
}
