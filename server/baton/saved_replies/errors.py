from baton.common.errors import ConflictError


class ShortcutExistsError(ConflictError):
    code = "shortcut_exists"
