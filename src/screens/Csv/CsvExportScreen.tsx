import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ActivityMultiSelect } from '../../components/ActivitySelect';
import { Button } from '../../components/Button';
import { DateRangeFields } from '../../components/DateRangeFields';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { QueryError } from '../../components/QueryError';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../redux/slices/noticesSlice';
import { useAppDispatch } from '../../redux/store';
import { getPeriodBounds } from '../../rules/calendar';
import { formatCount } from '../../rules/text';
import { loadCatalog } from '../../services/activities/catalog';
import { exportCsv, loadExportSummary } from '../../services/csv/exportCsv';
import { EntryFigures } from './EntryFigures';

const PERIOD_OPTIONS = [
  { label: 'All history', value: false },
  { label: 'Date range', value: true },
];

export function CsvExportScreen() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [hasRange, setHasRange] = useState(false);
  const [range, setRange] = useState(() =>
    getPeriodBounds('month', services.devices.clock.getTime()),
  );
  const [activityIds, setActivityIds] = useState<string[]>([]);
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');
  const filter = { range: hasRange ? range : null, activityIds };
  const { data: catalog } = useQuery(loadCatalog);
  const { data: summary, error } = useQuery(loadExportSummary, filter);
  const entryCount = summary?.entryCount ?? 0;

  async function shareExport() {
    setStatus('exporting');
    try {
      if (await exportCsv(services, filter)) {
        dispatch(showToast({ message: `Exported ${formatCount(entryCount, 'entry', 'entries')}` }));
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <StackScreen
      title="Export CSV"
      headerContent={<EntryFigures summary={summary} />}
      footer={
        <>
          {summary?.entryCount === 0 && (
            <Notice
              message={
                hasRange || activityIds.length > 0
                  ? 'No entries match. Choose other dates or activities.'
                  : 'There’s nothing to export yet. Track or log some time first.'
              }
            />
          )}
          {status === 'failed' && (
            <Notice
              tone="error"
              message="Couldn’t export the file. Check that your iPhone has free storage, then try again."
            />
          )}
          <Button
            label="Export"
            icon={Share}
            disabled={entryCount === 0}
            isBusy={status === 'exporting'}
            onPress={shareExport}
          />
        </>
      }
    >
      <QueryError error={error} />
      {summary?.omitsRunningEntry && (
        <Notice
          tone="warning"
          message="The running entry is left out. Stop its timer to include it."
        />
      )}
      <FormField
        label="Period"
        hint={hasRange ? 'Entries that start on these days are exported whole.' : undefined}
      >
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={hasRange}
          onChange={setHasRange}
        />
        {hasRange && <DateRangeFields value={range} onChange={setRange} />}
      </FormField>
      <FormField
        label="Activities"
        hint={activityIds.length > 0 ? 'Their subcategories are included.' : undefined}
      >
        <ActivityMultiSelect
          label="Activities"
          activities={catalog?.activities ?? []}
          value={activityIds}
          onChange={setActivityIds}
        />
      </FormField>
    </StackScreen>
  );
}
