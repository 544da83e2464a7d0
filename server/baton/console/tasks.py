from celery import shared_task

from baton.console.template_links import services
from baton.organizations.context import open_system_context
from baton.organizations.selectors import list_organization_ids


@shared_task
def delete_expired_template_links() -> None:
    for org_id in list_organization_ids():
        with open_system_context(org_id):
            services.delete_expired_template_links()
