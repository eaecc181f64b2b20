"""Keeps the codes and tokens that travel in URLs out of the libraries' logs."""

import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True


def configure_log_redaction() -> None:
    # uvicorn logs WebSocket handshakes through uvicorn.error.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(remove_query_string)
    # At INFO, httpx2 logs each URL, and a store's URL holds the purchase token.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
