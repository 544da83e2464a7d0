from baton.customer_tasks.views import TaskViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("tasks", TaskViewSet, basename="task")

urlpatterns = router.urls
