"""Simulates everything outside Baton, with its data in memory. Each service is one blueprint."""

from flask import Flask, render_template

from dev.sample_data import logins
from dev.stand_in import design, mailbox, member_query, model, push_relay, shop, visitors
from dev.stand_in.whatsapp import customers, graph_api


def create_application() -> Flask:
    application = Flask(__name__)
    application.register_blueprint(design.blueprint)
    application.register_blueprint(mailbox.blueprint)
    application.register_blueprint(member_query.blueprint)
    application.register_blueprint(model.blueprint)
    application.register_blueprint(push_relay.blueprint)
    application.register_blueprint(shop.blueprint)
    application.register_blueprint(visitors.blueprint)
    application.register_blueprint(customers.blueprint)
    application.register_blueprint(graph_api.blueprint)
    application.add_url_rule("/", view_func=render_page)
    return application


def render_page() -> str:
    return render_template("index.html", logins=logins)
