import { upsertRecords } from '../../src/db/repositories/records';
import type { Session } from '../../src/db/session';

export interface SampleActivity {
  id: string;
  name: string;
  color: string;
  icon: string;
  groupId?: string;
  parentId?: string;
  hourlyRateCents?: number;
  notes: string[];
}

const GROUPS = [
  { id: 'sample-work', name: 'Work' },
  { id: 'sample-life', name: 'Life' },
];

// prettier-ignore
export const SAMPLE_ACTIVITIES = {
  client: { id: 'sample-client', name: 'Client work', color: '#2563EB', icon: 'briefcase', groupId: 'sample-work', hourlyRateCents: 8500, notes: ['Checkout redesign', 'Design system audit', 'Onboarding flow', 'Café menu site', 'Bug fixes'] },
  meetings: { id: 'sample-meetings', name: 'Meetings', color: '#4F46E5', icon: 'users', parentId: 'sample-client', hourlyRateCents: 6000, notes: ['Weekly check-in', 'Kick-off', 'Design review'] },
  writing: { id: 'sample-writing', name: 'Writing', color: '#7C3AED', icon: 'pen-line', groupId: 'sample-work', hourlyRateCents: 5000, notes: ['Newsletter', 'Case study', ''] },
  admin: { id: 'sample-admin', name: 'Admin', color: '#64748B', icon: 'mail', groupId: 'sample-work', notes: ['Inbox', 'Bookkeeping', ''] },
  commute: { id: 'sample-commute', name: 'Commute', color: '#DB2777', icon: 'train-front', groupId: 'sample-work', notes: [''] },
  reading: { id: 'sample-reading', name: 'Reading', color: '#D97706', icon: 'book-open', groupId: 'sample-life', notes: ['Middlemarch', 'Essays', '', ''] },
  exercise: { id: 'sample-exercise', name: 'Exercise', color: '#059669', icon: 'dumbbell', groupId: 'sample-life', notes: ['Run by the river', 'Gym', ''] },
  cooking: { id: 'sample-cooking', name: 'Cooking', color: '#DC2626', icon: 'chef-hat', groupId: 'sample-life', notes: ['Crème brûlée', 'Soup', '', '', ''] },
  sleep: { id: 'sample-sleep', name: 'Sleep', color: '#0891B2', icon: 'moon', groupId: 'sample-life', notes: [''] },
} satisfies Record<string, SampleActivity>;

export async function insertSampleCatalog(session: Session, createdAt: number, now: number) {
  await upsertRecords(
    session,
    'group',
    GROUPS.map((group, sortOrder) => ({ ...group, sortOrder, updatedAt: now })),
  );
  await upsertRecords(
    session,
    'activity',
    Object.values(SAMPLE_ACTIVITIES).map((activity, sortOrder) => ({
      ...activity,
      sortOrder,
      createdAt,
      updatedAt: now,
    })),
  );
}
