import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

/** The props of the Badge for each invoice status. */
export const STATUS_BADGES = {
  unpaid: { label: 'Unpaid', tone: 'link', icon: Clock },
  overdue: { label: 'Overdue', tone: 'error', icon: CircleAlert },
  paid: { label: 'Paid', tone: 'success', icon: CircleCheck },
  void: { label: 'Void', tone: 'muted', icon: Ban },
} as const;
