from baton.notes.views import NoteViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("notes", NoteViewSet, basename="note")

urlpatterns = router.urls
