import { AppText } from '../../components/AppText';
import type { InsightsReport } from '../../rules/insights/report';
import { formatMoney } from '../../rules/money';
import { ChartCard } from './ChartCard';
import { SeriesRow } from './SeriesRow';

export function EarningsCard({ report: { data, series, total } }: { report: InsightsReport }) {
  if (!data.earnings || total.earnings === 0) {
    return null;
  }
  const { currency } = data.earnings;
  return (
    <ChartCard title="Earnings">
      <AppText variant="title" tabular numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(total.earnings, currency)}
      </AppText>
      {series
        .filter(item => item.earnings > 0)
        .sort((a, b) => b.earnings - a.earnings)
        .map(item => (
          <SeriesRow key={item.id} series={item} value={formatMoney(item.earnings, currency)} />
        ))}
      <AppText variant="footnote" color="muted">
        An entry counts in full on the day it started, as on an invoice.
      </AppText>
    </ChartCard>
  );
}
