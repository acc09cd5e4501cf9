import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ListRow, ListSection } from '../../components/ListSection';
import { formatLongDate } from '../../rules/format';
import type { DateOrder, DateOrderQuestion } from '../../types/csv';
import { ImportFrame, StepHeading, type TaskStatus } from './ImportFrame';

export const DATE_ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface DateOrderStepProps extends TaskStatus {
  question: DateOrderQuestion;
  onSubmit(dateOrder: DateOrder): void;
}

export function DateOrderStep({ question, onSubmit, ...status }: DateOrderStepProps) {
  return (
    <ImportFrame {...status}>
      <StepHeading
        title={`Which date is ${question.dateText.trim()}?`}
        hint={`It’s on line ${question.line}. The file doesn’t settle whether the day or the month comes first. Your answer applies to every row.`}
      />
      <ListSection>
        {question.options.map(({ order, date }) => (
          <ListRow
            key={order}
            icon={CalendarDays}
            title={date === null ? 'A mistake, so skip it' : formatLongDate(date)}
            subtitle={DATE_ORDER_NAMES[order]}
            onPress={() => onSubmit(order)}
          />
        ))}
      </ListSection>
    </ImportFrame>
  );
}
