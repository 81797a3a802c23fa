import { buildList } from '@/test/builders';

export const SAMPLE_LISTS = [
  buildList({ id: 'clients', name: 'Work: Clients', color: '#8B5CF6' }),
  buildList({ id: 'admin', name: 'Work: Admin', color: '#8B5CF6' }),
  buildList({ id: 'finance', name: 'Finance', color: '#F59E0B' }),
  buildList({ id: 'home', name: 'Home', color: '#10B981' }),
  buildList({ id: 'errands', name: 'Errands', color: '#0EA5E9' }),
  buildList({ id: 'health', name: 'Health', color: '#EC4899' }),
  buildList({ id: 'moving', name: 'Moving', color: '#F97316' }),
  buildList({ id: 'team', name: 'Team', color: '#64748B', accountName: 'Exchange', isWritable: false }),
];

/** The reminders store refuses a move into or out of a shared list. */
export const SHARED_LIST_IDS = ['moving'];

export const EXTRA_LISTS = [
  buildList({ id: 'hiring', name: 'Work: Hiring', color: '#6366F1' }),
  buildList({ id: 'garden', name: 'Garden', color: '#65A30D' }),
  buildList({ id: 'school', name: 'Family / School', color: '#EF4444' }),
  buildList({ id: 'birthdays', name: 'Family / Birthdays', color: '#D946EF' }),
  buildList({ id: 'travel', name: 'Travel', color: '#14B8A6' }),
  buildList({ id: 'someday', name: 'Someday', color: '#A16207' }),
];
