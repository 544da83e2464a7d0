from collections.abc import Iterable

from django.core.exceptions import ValidationError

from baton.customers.models import MAX_TAG_COUNT


def deduplicate_tags(tags: Iterable[str]) -> list[str]:
    """Of `tags` that differ only in case, keep the first."""
    tag_by_key: dict[str, str] = {}
    for tag in tags:
        tag_by_key.setdefault(tag.casefold(), tag)
    return list(tag_by_key.values())


def apply_tag_changes(
    tags: Iterable[str], *, added_tags: Iterable[str], removed_tags: Iterable[str]
) -> list[str]:
    """Return the changed `tags`. Raises ValidationError on `tags` above MAX_TAG_COUNT."""
    removed_keys = {tag.casefold() for tag in removed_tags}
    kept_tags = [tag for tag in tags if tag.casefold() not in removed_keys]
    new_tags = deduplicate_tags([*kept_tags, *added_tags])
    if len(new_tags) > MAX_TAG_COUNT:
        message = f"The customer would have {len(new_tags)} tags. The limit is {MAX_TAG_COUNT}."
        raise ValidationError({"tags": ValidationError(message, code="too_many_tags")})
    return new_tags
