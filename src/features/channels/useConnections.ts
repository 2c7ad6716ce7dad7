import {useListChannelConnectionsQuery, type ChannelConnection} from '../../services/generatedApi';

/** Someone who is setting up a store watches for its first delivery. */
const POLLING_INTERVAL_MS = 5_000;

interface ConnectionsQuery {
  connections: ChannelConnection[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function useConnections(): ConnectionsQuery {
  const {data, error, refetch} = useListChannelConnectionsQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  return {connections: data?.connections, error, refetch};
}
