import unicodedata

MAX_NAME_LENGTH = 200


def normalize_name(name: str) -> str:
    """Return the key under which names match regardless of case, spacing and Unicode form."""
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    # Normalization can lengthen a name ("ß" becomes "ss"), and the key must fit its column.
    return " ".join(folded_name.split())[:MAX_NAME_LENGTH]
