import { Header } from '../../components/Header';

export function GoalsScreen() {
  return <Header title="Goals" />;
}
