import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { getIconComponent } from '../../components/activityIconComponents';
import { AppText, COMPACT_FONT_SCALE, type AppTextProps } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { useTheme } from '../../hooks/useTheme';
import type { CatalogActivity } from '../../rules/catalog';
import { splitIntoChunks } from '../../rules/collections';
import { useStyles } from './WidgetPreview.styles';

const ROW_COUNT = 2;

function WidgetText(props: AppTextProps) {
  return <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} numberOfLines={1} {...props} />;
}

function PreviewTile({ activity }: { activity: CatalogActivity }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const palette = useActivityPalette(activity.color);
  const Icon = getIconComponent(activity.icon);
  return (
    <View style={[styles.tile, { backgroundColor: palette.tint }]}>
      <View style={styles.tileIcons}>
        <Icon size={20} color={palette.accent} />
        <Play size={11} color={colors.muted} fill={colors.muted} />
      </View>
      <WidgetText variant="footnote" style={styles.tileName}>
        {activity.name}
      </WidgetText>
    </View>
  );
}

/** A picture of the medium widget while no timer runs. */
export function WidgetPreview({ activities }: { activities: CatalogActivity[] }) {
  const styles = useStyles();
  const rows = splitIntoChunks(activities, Math.ceil(activities.length / ROW_COUNT));
  const names = activities.map(activity => activity.name).join(', ');
  return (
    <View accessible role="img" aria-label={`The widget shows ${names}`}>
      <Card style={styles.widget}>
        <View style={styles.panel}>
          <View>
            <WidgetText variant="footnote" color="onPrimary">
              No timer running
            </WidgetText>
            <WidgetText variant="subheading" color="onPrimary">
              Daystripe
            </WidgetText>
          </View>
          <WidgetText variant="footnote" color="onPrimary" numberOfLines={2}>
            Tap an activity to start.
          </WidgetText>
        </View>
        <View style={styles.grid}>
          {rows.map((row, index) => (
            <View key={index} style={styles.row}>
              {row.map(activity => (
                <PreviewTile key={activity.id} activity={activity} />
              ))}
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}
