import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Stands in for the result of a query that is still loading or has failed. */
export function PendingState({ query }: { query: { isError: boolean; refetch(): void } }) {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <Skeleton />;
}
