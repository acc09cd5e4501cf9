import { View } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { useTheme } from '../../hooks/useTheme';
import { formatDateKey } from '../../rules/invoices/dates';
import { isOutstanding, type InvoiceListItem } from '../../rules/invoices/status';
import { formatMoney } from '../../rules/money';
import { styles } from './InvoiceCard.styles';
import { STATUS_BADGES } from './statusBadges';

export function InvoiceCard({ invoice, onPress }: { invoice: InvoiceListItem; onPress(): void }) {
  const { colors } = useTheme();
  const badge = STATUS_BADGES[invoice.status];
  const totalText = formatMoney(invoice.totalCents, invoice.currency);
  const dateText = isOutstanding(invoice)
    ? `Due ${formatDateKey(invoice.dueDate)}`
    : formatDateKey(invoice.issueDate);
  const warnings = [
    ...(invoice.hasDuplicateNumber ? ['Duplicate number'] : []),
    ...(invoice.overlappingNumbers.length > 0 ? ['Time billed twice'] : []),
  ];
  const labels = [invoice.number, invoice.clientName, totalText, badge.label, dateText];
  return (
    <Card
      edgeColor={colors[badge.tone]}
      accessibilityLabel={[...labels, ...warnings].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <AdaptiveRow
        trailing={
          <AppText variant="cardTitle" color={invoice.status === 'void' ? 'muted' : 'text'} tabular>
            {totalText}
          </AppText>
        }
      >
        <AppText variant="cardTitle" numberOfLines={2}>
          {invoice.clientName}
        </AppText>
      </AdaptiveRow>
      <AdaptiveRow trailing={<Badge {...badge} />}>
        <AppText variant="caption" color="muted">
          {invoice.number} · {dateText}
        </AppText>
      </AdaptiveRow>
      {warnings.length > 0 && (
        <View style={[layout.wrap, styles.badges]}>
          {warnings.map(warning => (
            <Badge key={warning} label={warning} tone="warning" />
          ))}
        </View>
      )}
    </Card>
  );
}
