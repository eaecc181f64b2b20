import hashlib


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
