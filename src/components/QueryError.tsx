import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { incrementRevision } from '../redux/slices/revisionSlice';
import { useAppDispatch } from '../redux/store';
import { UserError } from '../rules/errors';
import { EmptyState } from './EmptyState';

/** Renders the `error` of a query with a retry button, or nothing if there is none. */
export function QueryError({ error }: { error: unknown }) {
  const dispatch = useAppDispatch();
  if (error === undefined) {
    return null;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      title="Couldn’t load this"
      hint={error instanceof UserError ? error.message : 'Your data is unchanged.'}
      action={{ label: 'Try again', onPress: () => dispatch(incrementRevision()) }}
    />
  );
}
