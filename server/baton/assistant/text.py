import unicodedata

MAX_QUESTION_LENGTH = 1000

# Letters, digits, and the vowel signs of scripts such as Devanagari.
WORD_CATEGORIES = ("L", "N", "M")


def normalize_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents, separated by single spaces."""
    characters = (
        character if unicodedata.category(character).startswith(WORD_CATEGORIES) else " "
        for character in unicodedata.normalize("NFKD", text).casefold()
        if not unicodedata.combining(character)
    )
    return " ".join("".join(characters).split())


def truncate_question(question: str) -> str:
    """Keep the end of `question`, which holds the newest message of a burst."""
    return question[-MAX_QUESTION_LENGTH:]
