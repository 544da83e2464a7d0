import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from baton.assistant.ranking.common_phrases import FUNCTION_WORDS
from baton.assistant.ranking.features import FEATURE_COUNT, NGRAM_FEATURE_COUNT, extract_features

STEM_WEIGHT = 2
# A small index cannot show which words are common, so it counts extra rows of function words.
SMALL_INDEX_ROW_COUNT = 200
PRIOR_ROW_COUNT = 10
MIN_DENSE_FREQUENCY = 20

FloatArray = NDArray[np.floating]
IndexArray = NDArray[np.intp]


class TextIndex:
    """Cosine similarities between texts, over their features weighted by inverse frequency.

    Features are cached per text and weighted only when read, so building an index is cheap.
    """

    def __init__(self, texts: list[str]) -> None:
        rows = [extract_features(text) for text in texts]
        features = np.concatenate(rows)
        row_offsets = np.cumsum([0, *map(len, rows)], dtype=np.int32)
        self._matrix = csr_array(
            (np.ones(len(features), dtype=np.float32), features, row_offsets),
            shape=(len(rows), FEATURE_COUNT),
        )
        frequencies = np.ones(len(rows), dtype=np.float32) @ self._matrix
        prior_row_count = PRIOR_ROW_COUNT if len(rows) < SMALL_INDEX_ROW_COUNT else 0
        frequencies[extract_features(FUNCTION_WORDS)] += prior_row_count
        self._weights = np.log((1 + len(rows) + prior_row_count) / (1 + frequencies)) + 1
        self._weights[NGRAM_FEATURE_COUNT:] *= STEM_WEIGHT
        # Every weight is at least 1, so the floor changes only the norm of an empty text.
        self._norms = np.sqrt(np.maximum(self._matrix @ self._weights**2, 1))

    def compute_similarities(self, text: str) -> FloatArray:
        """Return the similarity of `text` to each row. Unknown features lower all of them."""
        features = extract_features(text)
        squared_weights = np.zeros(FEATURE_COUNT, dtype=np.float32)
        squared_weights[features] = self._weights[features] ** 2
        norm = np.sqrt(max(squared_weights.sum(), 1))
        similarities: FloatArray = self._matrix @ squared_weights / (self._norms * norm)
        return similarities

    def compute_pairwise_similarities(self, row_indexes: IndexArray) -> FloatArray:
        rows = self._matrix[row_indexes]
        rows.data = self._weights[rows.indices]
        # A dense product is faster for features that many rows share, and a sparse one otherwise.
        frequencies = np.bincount(rows.indices)
        common = rows[:, np.flatnonzero(frequencies >= MIN_DENSE_FREQUENCY)].toarray()
        rare = rows[:, np.flatnonzero((frequencies > 0) & (frequencies < MIN_DENSE_FREQUENCY))]
        products = common @ common.T + (rare @ rare.T).toarray()
        norms = self._norms[row_indexes]
        similarities: FloatArray = products / np.outer(norms, norms)
        return similarities
