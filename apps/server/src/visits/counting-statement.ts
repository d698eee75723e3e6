/** Past this many sources on one page in a day, new ones that we have no name for are "Other". */
export const MAX_SOURCES_PER_DAY = 100;

/**
 * Dedupes, stores and adds up a batch of events, at most one from each visitor, and gives the `n`
 * of those that it passed over because their page has changed. $1 is the events, $2 their pages,
 * $3 the time and $4 the repeat cutoff. Rows are locked in key order, so batches can't deadlock.
 */
export const COUNTING_STATEMENT = `
with incoming as (
  select * from json_to_recordset($1) as incoming(
    n int, page uuid, version int, kind text, visitor uuid, day date, arrangement text, move text,
    block uuid, network text, depth int, source text, named boolean, country text)
),
live as (
  select id, version from pages where id = any($2) and status = 'published' for key share
),
accepted as (
  select n, page, kind, visitor, day, arrangement, move, block, network, depth, country,
    case when named or (
      select bool_or(detail = incoming.source) or (incoming.kind = 'view' and count(*) + (
        select count(distinct earlier.source) from incoming earlier
        where earlier.page = incoming.page and earlier.n < incoming.n
      ) < ${MAX_SOURCES_PER_DAY})
      from totals
      where page_id = incoming.page and metric = 'source' and subject = '' and day = incoming.day
    ) then source else 'Other' end as source
  from incoming
  join live on live.id = page and live.version = coalesce(incoming.version, live.version)
),
-- A view starts the row afresh once the last has expired. A tap or a depth adds to it until then.
visits as (
  insert into visitors as old (key, viewed_at, day, arrangement, last_move, source, depth, tapped)
  select visitor, case when kind = 'view' then $3::timestamptz end, day, arrangement, move, source,
    depth, array_remove(array[block], null)
  from accepted where kind <> 'bot' order by visitor
  on conflict (key) do update set
    (viewed_at, day, arrangement, last_move, source, depth, tapped, former_depth, was_first_tap) = (
      select excluded.viewed_at, excluded.day, excluded.arrangement, excluded.last_move,
        excluded.source, 0, excluded.tapped, 0, false
      where excluded.viewed_at is not null
      union all
      select old.viewed_at, old.day, old.arrangement, old.last_move, old.source,
        greatest(old.depth, case when excluded.arrangement = old.arrangement then excluded.depth else (
          select array_position(block_ids, excluded.tapped[1]) from arrangements where id = old.arrangement
        ) end),
        case when old.tapped @> excluded.tapped then old.tapped else old.tapped || excluded.tapped end,
        old.depth, not old.tapped @> excluded.tapped
      where excluded.viewed_at is null)
  where (excluded.viewed_at is not null) = coalesce(old.viewed_at <= $4, true)
  returning *
),
outcomes as (
  select accepted.*, visits.key is not null as has_visit, visits.day as visit_day,
    visits.arrangement as visit_arrangement, visits.depth as visit_depth, last_move, former_depth,
    was_first_tap, coalesce(visits.source, accepted.source) as origin,
    kind = 'tap' or (kind = 'view' and visits.key is not null) as is_counted
  from accepted
  left join visits on visits.key = visitor and visits.viewed_at is not null
),
logged as (
  insert into events (page_id, block_id, kind, at, source, country)
  select page, block, kind, $3, origin, country from outcomes where is_counted
),
added as (
  insert into totals as old (page_id, metric, subject, day, detail, count)
  select page, metric, coalesce(subject, ''), counter.day, coalesce(detail, ''), sum(amount)
  from outcomes, lateral (values
    (kind = 'bot', 'bots', null, day, null, 1),
    (kind = 'view' and not has_visit, 'repeats', null, day, null, 1),
    (kind = 'view' and has_visit, 'views', arrangement, day, move, 1),
    (kind = 'tap', 'taps', block::text, day, network, 1),
    (is_counted, 'source', block::text, day, origin, 1),
    (is_counted, 'country', block::text, day, country, 1),
    (was_first_tap, 'tappers', block::text, visit_day, last_move, 1),
    (visit_depth > former_depth, 'depth', visit_arrangement, visit_day, visit_depth::text, 1),
    (visit_depth > former_depth and former_depth > 0,
      'depth', visit_arrangement, visit_day, former_depth::text, -1)
  ) as counter(applies, metric, subject, day, detail, amount)
  where applies
  group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
  on conflict (page_id, metric, subject, day, detail) do update set count = old.count + excluded.count
)
select n from incoming except select n from accepted`;
