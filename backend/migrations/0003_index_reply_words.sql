-- Search now reads replies too. This folds the stored ones as the domain's indexWords would.
UPDATE "forum_posts" SET "words" = array_to_tsvector(array(
  SELECT word[1] FROM regexp_matches(
    replace(lower(regexp_replace(normalize("body", NFKD), '[\u0300-\u036f]', '', 'g')), 'ı', 'i'),
    '[[:alnum:]]{1,60}', 'g') word))
WHERE "topic_id" IS NOT NULL AND "body" <> '';
