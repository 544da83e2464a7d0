from functools import lru_cache

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array, vstack

from baton.assistant.ranking.common_phrases import FUNCTION_WORDS
from baton.assistant.ranking.features import FEATURE_COUNT, NGRAM_FEATURE_COUNT, extract_features

STEM_WEIGHT = 2
# A small index cannot show which words are common, so it counts extra rows of function words.
SMALL_INDEX_ROW_COUNT = 200
PRIOR_ROW_COUNT = 10
MIN_DENSE_FREQUENCY = 20
MAX_CACHED_MATRIX_COUNT = 4

FloatArray = NDArray[np.floating]
IndexArray = NDArray[np.intp]


class TextIndex:
    """Cosine similarities between texts, over their features weighted by inverse frequency.

    Features are weighted only when read, so the matrix of `stable_texts` is reused by the next
    index even though `added_texts` change every weight.
    """

    def __init__(self, stable_texts: tuple[str, ...], added_texts: tuple[str, ...]) -> None:
        self._stable, stable_frequencies = _get_cached_matrix(stable_texts)
        self._added, frequencies = _build_matrix(added_texts)
        frequencies += stable_frequencies
        row_count = len(stable_texts) + len(added_texts)
        if row_count < SMALL_INDEX_ROW_COUNT:
            frequencies[extract_features(FUNCTION_WORDS)] += PRIOR_ROW_COUNT
            row_count += PRIOR_ROW_COUNT
        self._weights = np.log((1 + row_count) / (1 + frequencies)) + 1
        self._weights[NGRAM_FEATURE_COUNT:] *= STEM_WEIGHT
        # Every weight is at least 1, so the floor changes only the norm of an empty text.
        self._norms = np.sqrt(np.maximum(self._sum_by_row(self._weights**2), 1))

    def compute_similarities(self, text: str) -> FloatArray:
        """Return the similarity of `text` to each row. Unknown features lower all of them."""
        features = extract_features(text)
        squared_weights = np.zeros(FEATURE_COUNT, dtype=np.float32)
        squared_weights[features] = self._weights[features] ** 2
        norm = np.sqrt(max(squared_weights.sum(), 1))
        similarities: FloatArray = self._sum_by_row(squared_weights) / (self._norms * norm)
        return similarities

    def compute_pairwise_similarities(self, row_indexes: IndexArray) -> FloatArray:
        """`row_indexes` must be in ascending order."""
        stable_count = self._stable.shape[0]
        stable, added = np.split(row_indexes, [row_indexes.searchsorted(stable_count)])
        rows = vstack([self._stable[stable], self._added[added - stable_count]])
        rows.data = self._weights[rows.indices]
        # A dense product is faster for features that many rows share, and a sparse one otherwise.
        by_feature = rows.T.tocsr()
        frequencies = np.diff(by_feature.indptr)
        common = by_feature[np.flatnonzero(frequencies >= MIN_DENSE_FREQUENCY)].toarray()
        rare = by_feature[np.flatnonzero((frequencies > 0) & (frequencies < MIN_DENSE_FREQUENCY))]
        products = common.T @ common + (rare.T @ rare).toarray()
        norms = self._norms[row_indexes]
        similarities: FloatArray = products / np.outer(norms, norms)
        return similarities

    def _sum_by_row(self, feature_values: FloatArray) -> FloatArray:
        return np.concatenate([self._stable @ feature_values, self._added @ feature_values])


def _build_matrix(texts: tuple[str, ...]) -> tuple[csr_array, FloatArray]:
    """Return which features each text has, and how many texts have each feature."""
    rows = [extract_features(text) for text in texts]
    features = np.concatenate([np.empty(0, dtype=np.int32), *rows])
    row_offsets = np.cumsum([0, *map(len, rows)], dtype=np.int32)
    matrix = csr_array(
        (np.ones(len(features), dtype=np.float32), features, row_offsets),
        shape=(len(rows), FEATURE_COUNT),
    )
    return matrix, np.ones(len(rows), dtype=np.float32) @ matrix


_get_cached_matrix = lru_cache(maxsize=MAX_CACHED_MATRIX_COUNT)(_build_matrix)
