import Layers from 'lucide-react-native/icons/layers';
import { IconSquare } from '../../components/ActivityIcon';
import { getIconComponent } from '../../components/activityIconComponents';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { LiveDuration } from '../../components/LiveDuration';
import type { GoalProgress } from '../../rules/goals/progress';
import { describeGoal } from '../../rules/goals/text';

export function GoalTitle({ progress }: { progress: GoalProgress }) {
  const { goal, subject, trackedMs, tickingFrom } = progress;
  return (
    <AdaptiveRow
      icon={
        <IconSquare
          icon={subject.icon ? getIconComponent(subject.icon) : Layers}
          color={subject.color}
          size={40}
        />
      }
      trailing={
        <AppText variant="subheading" tabular>
          <LiveDuration durationMs={trackedMs} measuredAt={tickingFrom} />
        </AppText>
      }
    >
      <AppText variant="cardTitle">{subject.name}</AppText>
      <AppText variant="caption" color="muted">
        {describeGoal(goal)}
      </AppText>
    </AdaptiveRow>
  );
}
