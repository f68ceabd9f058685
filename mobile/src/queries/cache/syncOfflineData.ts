import { QueryObserver, type UseQueryOptions } from '@tanstack/react-query';
import type { Account } from '../../generated/api';
import type { Session } from '../../stores/session';
import { getAccountOptions } from '../account';
import { getCounselorsOptions } from '../counselors';
import { getMemoryOptions } from '../memory';
import { getPlansOptions } from '../plans';
import { getSavedCareersOptions } from '../savedCareers';

/**
 * Observes the queries that must be readable offline for the whole session, so they load and
 * refetch without their screens. Calls `onAccountChange` at once, then on every update.
 */
export function syncOfflineData(
  session: Session,
  onAccountChange: (account: Account | undefined) => void,
): void {
  function observeQuery<Data>(
    options: UseQueryOptions<Data>,
    onChange?: (data: Data | undefined) => void,
  ): void {
    const observer = new QueryObserver(session.queryClient, options);
    const unsubscribe = observer.subscribe(({ data }) => onChange?.(data));
    session.signal.addEventListener('abort', unsubscribe);
    onChange?.(observer.getCurrentResult().data);
  }

  observeQuery(getAccountOptions(session), onAccountChange);
  observeQuery(getCounselorsOptions(session));
  observeQuery(getMemoryOptions(session));
  observeQuery(getPlansOptions(session));
  observeQuery(getSavedCareersOptions(session));
}
