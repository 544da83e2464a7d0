import numpy as np

from baton.assistant.ranking.index import MIN_DENSE_FREQUENCY, TextIndex


def test_pairwise_similarities_agree_with_single_queries():
    texts = ("", *(f"Where is order {index * 37}?" for index in range(2 * MIN_DENSE_FREQUENCY)))
    index = TextIndex(texts[:10], texts[10:])

    pairwise = index.compute_pairwise_similarities(np.arange(len(texts)))

    expected = [index.compute_similarities(text) for text in texts]
    np.testing.assert_allclose(pairwise, expected, atol=1e-5)
