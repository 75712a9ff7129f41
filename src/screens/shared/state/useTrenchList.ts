import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { listTrenches } from '@/actions/readTrench';
import type { TrenchQuery, TrenchSummary } from '@/storage/trenchList';
import { useCore, useCoreState } from './useCore';

const PAGE = 30;

interface TrenchList {
  /** Nothing until the first answer. */
  summaries: TrenchSummary[] | undefined;
  loadMore(): void;
}

/** Follows the trenches a page at a time, while its screen is in front. */
export function useTrenchList(query: Omit<TrenchQuery, 'limit'>): TrenchList {
  const core = useCore();
  const focused = useIsFocused();
  const revision = useCoreState((state) => (focused ? state.revision : undefined));
  const { search, having, purpose } = query;
  const { lat, lon } = query.near ?? {};
  const [more, setMore] = useState({ search, limit: PAGE });
  const limit = more.search === search ? more.limit : PAGE;
  const [answer, setAnswer] = useState<{ summaries?: TrenchSummary[]; error?: unknown }>({});

  useEffect(() => {
    if (revision === undefined) return;
    const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
    listTrenches(core, { search, having, purpose, near, limit }).then(
      (summaries) => setAnswer({ summaries }),
      (error: unknown) => setAnswer({ error }),
    );
  }, [core, revision, search, having, purpose, lat, lon, limit]);

  if (answer.error) throw answer.error;
  return {
    summaries: answer.summaries,
    loadMore() {
      if (answer.summaries?.length === limit) setMore({ search, limit: limit * 2 });
    },
  };
}
