const minutesAhead = 'extract(epoch from starts_at - now)::float / 60 as minutes_ahead';

const queries = {
  once: 'select',
  people: `select id, payout_ready, payout_account_id, coalesce(available_cents, 0) as available_cents
    from people left join wallets on user_id = id where deleted_at is null order by display_name`,
  games: 'select * from games order by venue_name',
  applications: `select applications.*, organizer_id, games.state as game_state, roster_frozen
    from applications join games on games.id = call_up_id join people on people.id = athlete_id
    order by venue_name, display_name`,
  bookings: `select bookings.*, organizer_id, games.state as game_state, disputes.id as dispute_id
    from bookings join games on games.id = call_up_id join people on people.id = athlete_id
    left join disputes on booking_id = bookings.id order by venue_name, display_name`,
  awaitedAtBank: `select payments.id, amount_cents, games.state as game_state
    from payments join games on games.id = call_up_id
    join bank.records on record ->> 'id' = payments.id::text and record ->> 'state' = 'pending'
    order by venue_name, serial`,
  transfers: `select transfers.*, record ->> 'state' as at_bank, deleted_at,
      transfers.created_at > now - interval '20 days' as is_recent
    from round, transfers join people on people.id = transfers.user_id
    join wallet_txns on wallet_txns.id = transfers.id
    left join bank.records on record ->> 'id' = order_id::text
    order by display_name, transfers.created_at, transfers.amount_cents, position`,
  wrongCharges: `select payments.id from payments join games on games.id = call_up_id
    where stranded order by venue_name, charged_cents`,
};

export type ListName = keyof typeof queries;

/** The SQL for things that a move may act on. Takes the round's people and the time. */
export function listQuery(name: ListName) {
  return `with round as not materialized (select $2::timestamptz as now),
    people as (select * from users where id = any($1::uuid[])),
    games as (select call_ups.id, organizer_id, venue_name, state, spots_filled, roster_frozen, pay_cents, ${minutesAhead}
      from call_ups, round where organizer_id = any($1::uuid[]))
    ${queries[name]}`;
}
