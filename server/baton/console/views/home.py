from baton.console.views.base import ConsoleView


class HomeView(ConsoleView):
    permission = None
    section = "home"
    title = "Home"
    template_name = "console/layouts/page.html"
