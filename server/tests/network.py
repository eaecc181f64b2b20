import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn
from fastapi import FastAPI


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def get_error(response):
    return response.status_code, response.json()["code"]


@contextmanager
def serve_app(app):
    """Serve `app` on a free port, and yield the base URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


def serve_routers(*routers):
    app = FastAPI()
    for router in routers:
        app.include_router(router)
    return serve_app(app)
