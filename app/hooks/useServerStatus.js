import { serverStatusQuery } from '../store/resources';
import { useSession } from '../store/session';
import { useQuery } from './useQuery';

/** A query for `{ needsSetup, mailEnabled }`, which needs no sign-in. */
export function useServerStatus() {
  const server = useSession((session) => session.server);
  return useQuery(serverStatusQuery(server), Boolean(server));
}
