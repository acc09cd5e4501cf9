import Layers from 'lucide-react-native/icons/layers';
import { View } from 'react-native';
import { IconSquare } from '../../components/ActivityIcon';
import { getIconComponent } from '../../components/activityIconComponents';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { LiveDuration } from '../../components/LiveDuration';
import type { GoalProgress } from '../../rules/goals/progress';
import { describeGoal } from '../../rules/goals/text';

export function GoalTitle({ progress }: { progress: GoalProgress }) {
  const { goal, subject, trackedMs, tickingFrom } = progress;
  return (
    <View style={layout.row}>
      <IconSquare
        icon={subject.icon ? getIconComponent(subject.icon) : Layers}
        color={subject.color}
        size={40}
      />
      <View style={layout.fill}>
        <AppText variant="cardTitle">{subject.name}</AppText>
        <AppText variant="caption" color="muted">
          {describeGoal(goal)}
        </AppText>
      </View>
      <AppText variant="subheading" tabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        <LiveDuration durationMs={trackedMs} measuredAt={tickingFrom} />
      </AppText>
    </View>
  );
}
