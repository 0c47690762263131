"""Production defaults. gunicorn also reads PORT, WEB_CONCURRENCY and GUNICORN_CMD_ARGS."""

import gc

wsgi_app = "reblank.wsgi:create_production_app()"
worker_class = "gthread"
# More threads mostly contend for the GIL. Add processes instead.
threads = 4
# Longer than a proxy keeps an idle connection. At the default of 2 s, the app's poll interval, a
# request can arrive on a connection that is being closed.
keepalive = 75
# The socket would be in the home directory, which instances share and a service user may lack.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exclude the imported modules from garbage collection, which pauses every thread."""
    gc.freeze()
