-- Ignores case, accents, repeated whitespace and the punctuation of phone numbers. The result
-- begins with a space, so that every word follows one.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
    -- Latin, Hebrew and Arabic diacritics; direction marks; the emoji variation selector.
    value := regexp_replace(
        normalize(value, NFKD),
        '[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u200e\u200f\u202a-\u202e\ufe0f]', '', 'g'
    );
    -- Upper case also unifies ß with ss and ς with σ. ICU is independent of the database's locale.
    value := translate(upper(value COLLATE "und-x-icu"), 'ØŁĐ‘’“”‐', $text$OLD''""-$text$);
    value := regexp_replace(value, '(?<=[0-9])[\s().-]{1,3}(?=[0-9])|[+(]{1,2}(?=[0-9])', '', 'g');
    RETURN rtrim(regexp_replace(' ' || value, '\s+', ' ', 'g'));
END
$$;

-- Returns every substring of 3 characters, or of 2 from U+2E80 (CJK scripts and emoji). Unlike the
-- trigrams of pg_trgm, these include spaces and punctuation, so the index also serves a phrase of
-- common words and a query such as "???".
CREATE FUNCTION list_ngrams(value text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
    SELECT ARRAY(
        SELECT ngram
        FROM string_to_array(value, NULL) AS characters,
            unnest(characters, characters[2:], characters[3:]) AS triple (first, second, third),
            LATERAL (
                SELECT first || second
                    || CASE WHEN ascii(first) < x'2E80'::integer THEN third ELSE '' END
            ) AS result (ngram)
        WHERE ngram IS NOT NULL
    )
$$;

-- Returns the substring of normalized text that a query matches.
CREATE FUNCTION build_search_pattern(query text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
    pattern text := ltrim(normalize_search_text(query));
BEGIN
    -- A partly typed number can end in punctuation, and a national one can have a trunk prefix.
    pattern := regexp_replace(pattern, '(?<=[0-9])[ ().-]+$|^0+(?=[0-9]{8,}$)', '');
    -- A pattern that is too short for an n-gram matches the start of a word.
    RETURN CASE WHEN list_ngrams(pattern) = '{}' THEN ' ' || pattern ELSE pattern END;
END
$$;
