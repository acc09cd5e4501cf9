import { Header } from '../../components/Header';

export function InsightsScreen() {
  return <Header title="Insights" />;
}
