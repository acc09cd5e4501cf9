import CopyCheck from 'lucide-react-native/icons/copy-check';
import Eye from 'lucide-react-native/icons/eye';
import FileDown from 'lucide-react-native/icons/file-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, ListSection } from '../../components/ListSection';
import { ImportFrame, type TaskStatus } from './ImportFrame';

export function StartStep({ onChooseFile, ...status }: TaskStatus & { onChooseFile(): void }) {
  return (
    <ImportFrame {...status} action={{ label: 'Choose a file', onPress: onChooseFile }}>
      <EmptyState
        icon={FileDown}
        title="Bring your history"
        hint="Choose a CSV file from Daystripe, Toggl Track, Clockify, Simple Time Tracker, ATracker or aTimeLogger, or your own with start and end times."
      />
      <ListSection>
        <ListRow icon={Eye} title="You see a preview first" />
        <ListRow icon={CopyCheck} title="Nothing is added twice" />
        <ListRow icon={Undo2} title="One tap undoes it" />
      </ListSection>
    </ImportFrame>
  );
}
