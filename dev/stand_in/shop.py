"""Simulates a business's website, which embeds the widget from another origin."""

import os

from flask import Blueprint, render_template

from dev.sample_data.logins import WIDGET_KEYS

blueprint = Blueprint("shop", __name__)

SHOP_NAME_BY_KEY = {key: name for name, key in WIDGET_KEYS.items()}


@blueprint.get("/shop/<widget_key>")
def render_shop(widget_key: str) -> str:
    return render_template(
        "shop.html",
        shop_name=SHOP_NAME_BY_KEY.get(widget_key, "Demo shop"),
        server_url=os.environ["PUBLIC_URL"],
        widget_key=widget_key,
    )
