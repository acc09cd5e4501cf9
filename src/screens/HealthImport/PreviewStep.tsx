import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListSection, SwitchRow } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import type { HealthPreview } from '../../hooks/useHealthImport';
import { useDevices } from '../../hooks/useServices';
import { formatDateRange } from '../../rules/format';
import { countChanges, hasItems } from '../../rules/health/plan';
import { CountSection, formatChangeCount } from './CountSection';
import { HealthScreenLayout } from './HealthScreenLayout';

const ACCESS_HINT =
  'iOS doesn’t tell apps when access is off, so check Settings › Privacy & Security › Health › Daystripe, or try other dates.';

interface PreviewStepProps {
  preview: HealthPreview;
  onSkipsTrackedChange(skipsTracked: boolean): void;
  onImport(): void;
  onChangeRequest(): void;
}

export function PreviewStep({
  preview: { data, counts, skipsTracked },
  onSkipsTrackedChange,
  onImport,
  onChangeRequest,
}: PreviewStepProps) {
  const { settingsApp } = useDevices();
  const settingsAction = { label: 'Open Settings', onPress: settingsApp.open };
  const hasChanges = countChanges(counts) > 0;
  const footer = (
    <>
      {hasChanges && <Button label={`Import ${formatChangeCount(counts)}`} onPress={onImport} />}
      <Button
        label="Change dates or activities"
        variant={hasChanges ? 'link' : 'secondary'}
        onPress={onChangeRequest}
      />
    </>
  );

  if (!counts.some(hasItems)) {
    return (
      <HealthScreenLayout footer={footer}>
        <EmptyState
          icon={HeartPulse}
          title="Nothing found in Health"
          hint={ACCESS_HINT}
          action={settingsAction}
        />
      </HealthScreenLayout>
    );
  }

  return (
    <HealthScreenLayout footer={footer}>
      <AppText role="heading" variant="subheading">
        {formatDateRange(data.request.range)}
      </AppText>
      {!hasChanges && <Notice tone="success" message="There is nothing new to import." />}
      {counts.map(kindCounts =>
        hasItems(kindCounts) ? (
          <CountSection key={kindCounts.kind} counts={kindCounts} />
        ) : (
          <Notice
            key={kindCounts.kind}
            message={`No ${kindCounts.kind} found. ${ACCESS_HINT}`}
            action={settingsAction}
          />
        ),
      )}
      {(!skipsTracked || counts.some(({ skippedCount }) => skippedCount > 0)) && (
        <ListSection>
          <SwitchRow
            title="Skip what I’ve already tracked"
            subtitle="So that no hours count twice"
            value={skipsTracked}
            onChange={onSkipsTrackedChange}
          />
        </ListSection>
      )}
    </HealthScreenLayout>
  );
}
