import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { ActivityMultiSelect } from '../../components/ActivitySelect';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { DateRangeFields } from '../../components/DateRangeFields';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { QueryError } from '../../components/QueryError';
import { RangePresets } from '../../components/RangePresets';
import { SharePdfButton } from '../../components/SharePdfButton';
import { StackScreen } from '../../components/StackScreen';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useSetting } from '../../hooks/useSetting';
import { listSelectableActivities } from '../../rules/activitySelection';
import { getPeriodBounds } from '../../rules/calendar';
import { formatDuration } from '../../rules/format';
import { WEEK_STARTS_ON } from '../../rules/settings';
import type { TimesheetSummary } from '../../rules/timesheet';
import { loadCatalog } from '../../services/activities/catalog';
import { createTimesheetDocument, loadTimesheetSummary } from '../../services/timesheet';
import type { ScreenProps } from '../../types/navigation';

function SummaryCard({ summary }: { summary: TimesheetSummary }) {
  if (summary.totalMs === 0) {
    return (
      <EmptyState
        icon={FileText}
        title="Nothing tracked"
        hint="Choose another period or other activities."
      />
    );
  }
  return (
    <FormField
      label="Total"
      accessory={
        <AppText variant="heading" tabular>
          {formatDuration(summary.totalMs)}
        </AppText>
      }
      hint="The PDF also has a grid for each week, and every entry with its note."
    >
      {summary.breakdown.map(({ activity, durationMs }) => (
        <AdaptiveRow
          key={activity.id}
          accessible
          icon={<ColorDot color={activity.color} size={10} />}
          trailing={
            <AppText variant="bodyStrong" tabular>
              {formatDuration(durationMs)}
            </AppText>
          }
        >
          <AppText>{activity.path}</AppText>
        </AdaptiveRow>
      ))}
    </FormField>
  );
}

export function TimesheetScreen({ route }: ScreenProps<'Timesheet'>) {
  const now = useNow(null);
  const [weekStartsOn] = useSetting(WEEK_STARTS_ON);
  const [range, setRange] = useState(route.params.range ?? getPeriodBounds('month', now));
  const [activityIds, setActivityIds] = useState(route.params.activityIds ?? []);
  const selection = { range, activityIds };
  const { data: catalog } = useQuery(loadCatalog);
  const { data: summary, error } = useQuery(loadTimesheetSummary, selection);
  const currentSummary = error === undefined ? summary : undefined;
  const presets = [
    { label: 'Last week', value: getPeriodBounds('week', now, { weekStartsOn, offset: -1 }) },
    { label: 'This month', value: getPeriodBounds('month', now) },
    { label: 'Last month', value: getPeriodBounds('month', now, { offset: -1 }) },
  ];
  return (
    <StackScreen
      title="PDF export"
      footer={
        <SharePdfButton
          disabled={!currentSummary || currentSummary.totalMs === 0}
          createDocument={services => createTimesheetDocument(services, selection)}
        />
      }
    >
      <FormField label="Period">
        <RangePresets presets={presets} value={range} onChange={setRange} />
        <DateRangeFields value={range} onChange={setRange} />
      </FormField>
      {catalog && (
        <FormField label="Activities">
          <ActivityMultiSelect
            label="Activities"
            activities={listSelectableActivities(catalog)}
            value={activityIds}
            onChange={setActivityIds}
          />
        </FormField>
      )}
      <QueryError error={error} />
      {currentSummary && <SummaryCard summary={currentSummary} />}
    </StackScreen>
  );
}
