"""The built-in generator. It picks a knowledge entry, and needs no model and no network."""

from functools import lru_cache

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.pipeline import make_pipeline, make_union
from sklearn.preprocessing import Normalizer
from sklearn.svm import LinearSVC

from baton.assistant.generators.base import DraftRequest, EntrySnapshot, GeneratedDraft

MIN_SIMILARITY = 0.35


class KnowledgeDraftGenerator:
    def generate_draft(self, request: DraftRequest) -> GeneratedDraft | None:
        if not request.entries:
            return None
        entry_index, similarity = _train_classifier(request.entries).classify_question(
            request.question
        )
        if similarity < MIN_SIMILARITY:
            return None
        entry = request.entries[entry_index]
        return GeneratedDraft(body=entry.answer, sources=(entry,), confidence=similarity)


class EntryClassifier:
    def __init__(self, entries: tuple[EntrySnapshot, ...]) -> None:
        examples = [
            (index, text)
            for index, entry in enumerate(entries)
            for text in (entry.title, *entry.questions)
        ]
        self._labels = np.array([index for index, _ in examples])
        self._characters = TfidfVectorizer(
            analyzer="char_wb", ngram_range=(2, 5), strip_accents="unicode", sublinear_tf=True
        )
        words = TfidfVectorizer(token_pattern=r"\w+|\S", strip_accents="unicode", sublinear_tf=True)
        self._vectorizer = make_pipeline(make_union(words, self._characters), Normalizer())
        self._vectors = self._vectorizer.fit_transform([text for _, text in examples])
        self._model = LinearSVC().fit(self._vectors, self._labels) if len(entries) > 1 else None

    def classify_question(self, question: str) -> tuple[int, float]:
        """Return the best entry's index, and the question's similarity to its nearest example."""
        vector = self._vectorizer.transform([question])
        entry_index = int(self._model.predict(vector)[0]) if self._model else 0
        cosine = (self._vectors[self._labels == entry_index] @ vector.T).max()
        # TF-IDF drops n-grams that no example contains, which would overstate the similarity.
        ngrams = self._characters.build_analyzer()(question)
        known_count = sum(ngram in self._characters.vocabulary_ for ngram in ngrams)
        return entry_index, float(cosine * np.sqrt(known_count / max(len(ngrams), 1)))


@lru_cache(maxsize=16)
def _train_classifier(entries: tuple[EntrySnapshot, ...]) -> EntryClassifier:
    return EntryClassifier(entries)
