from collections import Counter
from difflib import SequenceMatcher
from functools import lru_cache
from zlib import crc32

import numpy as np
from numpy.typing import NDArray

from baton.assistant.ranking.common_phrases import COURTESY_PATTERN
from baton.assistant.text import normalize_text, truncate_question

NGRAM_LENGTHS = (2, 3, 4)
# A word's first letters serve as its stem in any language.
STEM_LENGTH = 4
NGRAM_FEATURE_COUNT = 2**17
STEM_FEATURE_COUNT = 2**15
FEATURE_COUNT = NGRAM_FEATURE_COUNT + STEM_FEATURE_COUNT
MAX_CACHED_TEXT_COUNT = 30_000

MIN_MISSPELLED_WORD_LENGTH = 5
MIN_MISSPELLING_SIMILARITY = 0.85
# A missing, extra or transposed letter is a typo. A replaced one turns "Ireland" into "Iceland".
MAX_UNSHARED_LETTER_COUNT = 1


@lru_cache(maxsize=MAX_CACHED_TEXT_COUNT)
def normalize_question(text: str) -> str:
    """Normalize `text`, and remove greetings and closings unless they are all that it says."""
    return COURTESY_PATTERN.sub("", normalize_text(truncate_question(text)))


@lru_cache(maxsize=MAX_CACHED_TEXT_COUNT)
def extract_features(text: str) -> NDArray[np.int32]:
    """Return the distinct hashes of the character n-grams and word stems of `text`."""
    normalized = normalize_question(text)
    padded = f" {normalized} " if normalized else ""
    features = {
        crc32(padded[start : start + length].encode()) % NGRAM_FEATURE_COUNT
        for length in NGRAM_LENGTHS
        for start in range(len(padded) - length + 1)
    } | {
        NGRAM_FEATURE_COUNT + crc32(word[:STEM_LENGTH].encode()) % STEM_FEATURE_COUNT
        for word in normalized.split()
    }
    return np.array(sorted(features), dtype=np.int32)


def is_same_question(first: str, second: str) -> bool:
    """Return whether the texts differ only in case, accents, punctuation, courtesies and typos."""
    first_words, second_words = (
        normalize_question(first).split(),
        normalize_question(second).split(),
    )
    return len(first_words) == len(second_words) and all(
        map(_is_same_word, first_words, second_words)
    )


def _is_same_word(first: str, second: str) -> bool:
    # Short words, numbers and prefixes change the meaning: "can" and "cant", "unavailable".
    return first == second or (
        min(len(first), len(second)) >= MIN_MISSPELLED_WORD_LENGTH
        and (first + second).isalpha()
        and first[0] == second[0]
        and _count_unshared_letters(first, second) <= MAX_UNSHARED_LETTER_COUNT
        and SequenceMatcher(a=first, b=second).ratio() >= MIN_MISSPELLING_SIMILARITY
    )


def _count_unshared_letters(first: str, second: str) -> int:
    shared_count = (Counter(first) & Counter(second)).total()
    return len(first) + len(second) - 2 * shared_count
