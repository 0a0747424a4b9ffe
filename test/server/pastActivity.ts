/** Gives a marked account `count` more of each thing that is not a record: requests, posts, messages and so on. */
export async function addPastActivity(
  server,
  { owner, partner, request, reply, conversation },
  count,
) {
  await server.query(
    `with numbered as (
       select n, gen_random_uuid() as id, $7::timestamptz - n * interval '1 hour' as at from generate_series(1, $6) n
     ), colleagues as (
       insert into users select copy.* from users, numbered,
         json_populate_record(users, json_build_object('id', numbered.id, 'email', numbered.id || '@example.test', 'suspended', n % 20 = 0)) copy
       where users.id = $2
     ), requests as (
       insert into doc_requests (owner_id, id, type, params, title, to_email, status, day, created_at)
       select owner_id, numbered.id, type, params, title, to_email, 'sent', at - interval '2 days', at - interval '2 days'
       from doc_requests, numbered where doc_requests.id = $3
     ), topics as (
       insert into forum_posts (id, author_id, title, body, hidden_reason, created_at)
       select id, id, 'Konu ' || n, repeat('Ne dersiniz? ', 30), case when n % 10 = 0 then 'reports' end, at from numbered
     ), replies as (
       insert into forum_posts (id, topic_id, author_id, body, created_at)
       select gen_random_uuid(), $4, $1, repeat('Katılıyorum. ', 10), at from numbered
     ), reports as (
       insert into forum_reports (id, post_id, reporter_id, reason, status, created_at)
       select id, id, $1, 'Reklam', 'open', at from numbered
     ), pairs as (
       insert into conversations (id, first_id, second_id, last_seq, last_at)
       select id, least(id, $1), greatest(id, $1), 1, at from numbered where n % 5 = 0 returning id, last_at
     ), thread as (
       update conversations set last_seq = last_seq + $6 where id = $5 returning id, last_seq
     ), blocks as (
       update users set blocked = blocked || array(select id from numbered where n % 20 = 0) where id = $1
     )
     insert into messages (id, conversation_id, sender_id, seq, text, created_at)
     select id, id, id, 1, 'Merhaba', last_at from pairs
     union all select gen_random_uuid(), thread.id, $2, last_seq + 1 - n, 'Merhaba', at from thread, numbered`,
    [owner.id, partner.id, request.id, reply.topicId, conversation.id, count, server.clock()],
  );
}
