import logging
import os

from werkzeug.serving import make_server

from dev.stand_in.application import create_application
from dev.stand_in.mailbox import start_smtp_server

LOOPBACK_ADDRESS = "127.0.0.1"

logging.getLogger("werkzeug").setLevel(logging.WARNING)
start_smtp_server(LOOPBACK_ADDRESS, int(os.environ["STAND_IN_SMTP_PORT"]))
http_port = int(os.environ["STAND_IN_PORT"])
make_server(LOOPBACK_ADDRESS, http_port, create_application(), threaded=True).serve_forever()
