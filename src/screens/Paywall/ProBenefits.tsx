import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ListRow, ListSection } from '../../components/ListSection';
import { FREE_GOAL_LIMIT, FREE_GROUP_LIMIT } from '../../constants/limits';

export function ProBenefits() {
  return (
    <>
      <ListSection title="Pro adds">
        <ListRow
          icon={ReceiptText}
          title="Bill your time"
          subtitle="Hourly rates, earnings, invoices and PDF export"
        />
        <ListRow
          icon={MapPin}
          title="Track without tapping"
          subtitle="Places, calendar events, sleep and workouts"
        />
        <ListRow
          icon={BellRing}
          title="Build habits"
          subtitle="Unlimited goals and your own reminders"
        />
        <ListRow
          icon={FolderTree}
          title="Organise in detail"
          subtitle="Subcategories and unlimited groups"
        />
      </ListSection>
      <ListSection
        title="Always free"
        footnote="If Pro ends, all your data stays viewable. You can change or cancel a subscription in your iPhone’s Settings."
      >
        <ListRow
          icon={ChartPie}
          title="Every chart and your full history"
          subtitle={`Unlimited activities, iCloud sync, CSV import and export, ${FREE_GOAL_LIMIT} goals and ${FREE_GROUP_LIMIT} groups`}
        />
      </ListSection>
    </>
  );
}
