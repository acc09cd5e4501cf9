import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, ListSection } from '../../components/ListSection';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useQuery } from '../../hooks/useQuery';
import { loadPinState } from '../../services/extensions/pins';
import { PinList } from './PinList';
import { WidgetPreview } from './WidgetPreview';

/** The phrases are declared in DaystripeShortcuts.swift. */
function SiriPhrases({ activityName }: { activityName: string }) {
  return (
    <ListSection title="Say to Siri" footnote="The same three actions are in the Shortcuts app.">
      <ListRow icon={Play} title={`“Start ${activityName} in Daystripe”`} />
      <ListRow icon={Square} title="“Stop tracking in Daystripe”" />
      <ListRow icon={Plus} title="“Log time in Daystripe”" />
    </ListSection>
  );
}

export function WidgetScreen() {
  const navigation = useNavigation();
  const { data, error } = useQuery(loadPinState);
  const firstActivity = data?.widgetActivities[0];

  return (
    <StackScreen title="Widget and Siri">
      <QueryError error={error} />
      {data && !firstActivity && (
        <EmptyState
          icon={LayoutGrid}
          title="No activities yet"
          hint="Create an activity to start it from your Home Screen or with Siri."
          action={{
            label: 'Create an activity',
            onPress: () => navigation.navigate('ActivityEditor', {}),
          }}
        />
      )}
      {data && firstActivity && (
        <>
          <WidgetPreview activities={data.widgetActivities} />
          <AppText variant="caption" color="muted" centered>
            To add the widget, touch and hold your Home Screen, tap Edit or +, and choose Daystripe.
          </AppText>
          <PinList pinned={data.pinned} unpinned={data.unpinned} />
          <SiriPhrases activityName={firstActivity.name} />
        </>
      )}
    </StackScreen>
  );
}
