import { ListRow, ListSection, SwitchRow } from '../../components/ListSection';
import { useQuery } from '../../hooks/useQuery';
import { useDevices } from '../../hooks/useServices';
import { getPeriodBounds } from '../../rules/calendar';
import { formatCount } from '../../rules/text';
import { countRepricedEntries } from '../../services/activities/saveActivity';

interface ApplyRateFieldProps<Since = number | null> {
  activityId: string;
  rateCents: number;
  /** The start of the first day to reprice. Null leaves past entries alone. */
  since: Since;
  onChange(since: Since): void;
}

function SinceRow({ activityId, rateCents, since, onChange }: ApplyRateFieldProps<number>) {
  const { DateTimePicker } = useDevices();
  const { data: entryCount = 0 } = useQuery(countRepricedEntries, activityId, rateCents, since);
  return (
    <ListRow
      title="Since"
      subtitle={`Changes ${formatCount(entryCount, 'entry', 'entries')}`}
      trailing={
        <DateTimePicker
          mode="date"
          label="Since"
          value={since}
          onChange={instant => onChange(getPeriodBounds('day', instant).start)}
        />
      }
    />
  );
}

/** Offers to give the activity's unbilled entries its rate. */
export function ApplyRateField({ since, ...rowProps }: ApplyRateFieldProps) {
  const { clock } = useDevices();
  return (
    <ListSection>
      <SwitchRow
        title="Apply to unbilled entries"
        subtitle="Gives earlier entries this rate too"
        value={since !== null}
        onChange={isOn =>
          rowProps.onChange(isOn ? getPeriodBounds('month', clock.getTime()).start : null)
        }
      />
      {since !== null && <SinceRow {...rowProps} since={since} />}
    </ListSection>
  );
}
