"""Runs a command with DATABASE_URL set to a seeded database that is dropped when it exits."""

import os
import signal
import subprocess
import sys

from dev.databases import create_temporary_database
from dev.prepare import seed_database
from dev.settings import create_dev_settings

if __name__ == "__main__":
    with create_temporary_database(create_dev_settings().database_url) as database_url:
        seed_database(database_url)
        process = subprocess.Popen(sys.argv[1:], env={**os.environ, "DATABASE_URL": database_url})
        # The command receives the process group's SIGINT; this process waits to drop the database.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        sys.exit(process.wait())
