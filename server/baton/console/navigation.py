from dataclasses import dataclass

from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, has_permission


@dataclass(frozen=True)
class NavigationItem:
    group: str
    label: str
    url_name: str
    icon: str
    permission: Permission | None = None


NAVIGATION_ITEMS = [
    NavigationItem("", "Home", "home", "home-outline"),
    NavigationItem("", "Send a template", "template-replies", "send-outline"),
    NavigationItem("", "Your account", "account", "account-circle-outline"),
    NavigationItem(
        "Replies", "Knowledge", "knowledge", "book-open-outline", Permission.MANAGE_KNOWLEDGE
    ),
    NavigationItem("Replies", "Assistant", "assistant", "creation", Permission.MANAGE_KNOWLEDGE),
    NavigationItem("Replies", "Readiness", "readiness", "chart-bar", Permission.MANAGE_KNOWLEDGE),
    NavigationItem(
        "Replies",
        "Saved replies",
        "saved-replies",
        "lightning-bolt-outline",
        Permission.MANAGE_SAVED_REPLIES,
    ),
    NavigationItem(
        "Settings", "Members", "members", "account-multiple-outline", Permission.MANAGE_ORGANIZATION
    ),
    NavigationItem(
        "Settings", "Channels", "channels", "forum-outline", Permission.MANAGE_ORGANIZATION
    ),
    NavigationItem(
        "Settings", "Organization", "organization", "domain", Permission.MANAGE_ORGANIZATION
    ),
    NavigationItem(
        "Data", "Import and export", "import-export", "swap-vertical", Permission.MANAGE_LEADS
    ),
    NavigationItem(
        "Data",
        "Customer privacy",
        "privacy",
        "shield-account-outline",
        Permission.MANAGE_ORGANIZATION,
    ),
]


def list_navigation_items(member: Membership) -> list[NavigationItem]:
    return [
        item
        for item in NAVIGATION_ITEMS
        if item.permission is None or has_permission(member, item.permission)
    ]
