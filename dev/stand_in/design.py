"""Serves the generated design tokens at /design/tokens.css."""

from pathlib import Path

from flask import Blueprint

TOKEN_DIRECTORY = Path(__file__).parents[2] / "server/baton/common/static/baton"

blueprint = Blueprint("design", __name__, static_folder=TOKEN_DIRECTORY, static_url_path="/design")
