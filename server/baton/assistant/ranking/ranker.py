"""Scores entries by kernel ridge regression on the examples nearest to a question.

The regression is fitted per question, so there is no trained model for a review to invalidate.
"""

from dataclasses import dataclass
from weakref import WeakKeyDictionary

import numpy as np
from numpy.typing import NDArray

from baton.assistant.calibration import EXACT_MATCH_CONFIDENCE
from baton.assistant.choices import ExampleKind
from baton.assistant.ranking.features import is_same_question
from baton.assistant.ranking.index import FloatArray, IndexArray, TextIndex
from baton.assistant.snapshots import EntrySnapshot, KnowledgeSnapshot

NEIGHBOR_COUNT = 256
REGULARIZATION = 0.5
KERNEL_BIAS = 0.1
# Customers write more like each other than like the author of an entry.
CUSTOMER_KERNEL_WEIGHT = 2
ANSWER_PREFIX_LENGTH = 160
MAX_INEXACT_CONFIDENCE = 0.99
EXACT_MATCH_CANDIDATE_COUNT = 10
NO_ENTRY_INDEX = -1

BoolArray = NDArray[np.bool_]


@dataclass(frozen=True)
class EntryMatch:
    entry: EntrySnapshot
    confidence: float
    """From 0 to EXACT_MATCH_CONFIDENCE."""
    similarity: float
    """Between the question and the entry's nearest example, from 0 to 1."""


class EntryRanker:
    """Has one row for each text of the entries, then one per learned example."""

    def __init__(self, knowledge: KnowledgeSnapshot) -> None:
        self._entries = knowledge.entries
        entry_indexes = {None: NO_ENTRY_INDEX} | {
            entry.id: index for index, entry in enumerate(self._entries)
        }
        # Entries are read first, so an example can belong to an entry that is not among them.
        self._examples = [item for item in knowledge.examples if item.entry_id in entry_indexes]
        written_texts: list[str] = []
        row_entry_indexes: list[int] = []
        for index, entry in enumerate(self._entries):
            texts = _list_entry_texts(entry)
            written_texts += texts
            row_entry_indexes += [index] * len(texts)
        self._written_count = len(written_texts)

        learned_texts = [example.text for example in self._examples]
        self._texts = written_texts + learned_texts
        row_entry_indexes += [entry_indexes[example.entry_id] for example in self._examples]
        self._entry_indexes = np.array(row_entry_indexes)
        self._is_positive = np.array(
            [True] * self._written_count
            + [example.kind == ExampleKind.POSITIVE for example in self._examples]
        )
        self._index = TextIndex(tuple(written_texts), tuple(learned_texts))

    def rank_entries(self, question: str, limit: int) -> list[EntryMatch]:
        similarities = self._index.compute_similarities(question)
        neighbors = np.argsort(-similarities, kind="stable")[:NEIGHBOR_COUNT]
        scores = self._predict_scores(np.sort(neighbors), similarities)
        ranking = np.argsort(-scores, kind="stable")[:limit]

        confidences = scores.clip(0, MAX_INEXACT_CONFIDENCE)
        if self._is_known_question(question, neighbors[:EXACT_MATCH_CANDIDATE_COUNT], ranking[:1]):
            confidences[ranking[0]] = EXACT_MATCH_CONFIDENCE
        nearest = np.zeros(len(self._entries))
        positives = neighbors[self._is_positive[neighbors]]
        np.maximum.at(nearest, self._entry_indexes[positives], similarities[positives])
        return [
            EntryMatch(self._entries[index], float(confidences[index]), float(nearest[index]))
            for index in ranking
        ]

    def _predict_scores(self, rows: IndexArray, similarities: FloatArray) -> FloatArray:
        is_learned, is_positive = rows >= self._written_count, self._is_positive[rows]
        kernel = _compute_kernel(
            self._index.compute_pairwise_similarities(rows), np.outer(is_learned, is_learned)
        ) + REGULARIZATION * np.eye(len(rows), dtype=np.float32)

        candidates = np.unique(self._entry_indexes[rows[is_positive]])
        is_answer, is_known = self._build_labels(rows, candidates)
        targets = is_answer.astype(np.float32)
        if not is_known.all():
            # An unknown label takes the value that the positive rows predict, which has no effect.
            coefficients = np.linalg.solve(
                kernel[np.ix_(is_positive, is_positive)], targets[is_positive]
            )
            targets = np.where(is_known, targets, kernel[:, is_positive] @ coefficients)

        scores = np.zeros(len(self._entries))
        row_weights = np.linalg.solve(kernel, _compute_kernel(similarities[rows], is_learned))
        scores[candidates] = row_weights @ targets
        return scores

    def _build_labels(
        self, rows: IndexArray, candidates: IndexArray
    ) -> tuple[BoolArray, BoolArray]:
        """Return whether each candidate entry answers each row, and whether that is known."""
        is_positive = self._is_positive[rows, np.newaxis]
        is_own_entry = self._entry_indexes[rows, np.newaxis] == candidates
        is_known = is_positive | is_own_entry
        update_times = [self._entries[index].updated_at for index in candidates]
        for position in np.flatnonzero(self._entry_indexes[rows] == NO_ENTRY_INDEX):
            # "No entry answers this" says nothing about an entry that was written afterwards.
            example = self._examples[rows[position] - self._written_count]
            is_known[position] = [time < example.created_at for time in update_times]
        return is_positive & is_own_entry, is_known

    def _is_known_question(self, question: str, rows: IndexArray, candidate: IndexArray) -> bool:
        """Return whether `question` is among `rows`, and every copy supports `candidate`."""
        copies = rows[[is_same_question(question, self._texts[row]) for row in rows]]
        is_answer, is_known = self._build_labels(copies, candidate)
        return bool(is_answer.any() and is_answer[is_known].all())


_rankers: WeakKeyDictionary[KnowledgeSnapshot, EntryRanker] = WeakKeyDictionary()


def rank_entries(knowledge: KnowledgeSnapshot, question: str, *, limit: int) -> list[EntryMatch]:
    """Return the `limit` entries that best answer `question`, best first."""
    if not knowledge.entries:
        return []
    if knowledge not in _rankers:
        _rankers[knowledge] = EntryRanker(knowledge)
    return _rankers[knowledge].rank_entries(question, limit)


def _list_entry_texts(entry: EntrySnapshot) -> list[str]:
    return [*dict.fromkeys([entry.title, entry.answer[:ANSWER_PREFIX_LENGTH]]), *entry.questions]


def _compute_kernel(similarities: FloatArray, is_between_customers: BoolArray) -> FloatArray:
    weights = np.where(is_between_customers, CUSTOMER_KERNEL_WEIGHT, 1).astype(np.float32)
    return weights * (similarities + similarities**2) / 2 + KERNEL_BIAS
