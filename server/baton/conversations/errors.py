from baton.common.errors import ConflictError


class ControlConflictError(ConflictError):
    code = "control_conflict"


class DraftConflictError(ConflictError):
    code = "draft_conflict"


class ConversationClosedError(ConflictError):
    code = "conversation_closed"


class OpenConversationExistsError(ConflictError):
    code = "open_conversation_exists"


class HumanModeRequiredError(ConflictError):
    code = "human_mode_required"


class ClientIdConflictError(ConflictError):
    code = "client_id_conflict"


class ReplyWindowClosedError(ConflictError):
    code = "window_closed"


class MessageNotDiscardableError(ConflictError):
    code = "message_not_discardable"
