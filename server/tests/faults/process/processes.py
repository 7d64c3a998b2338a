"""The production entry and Asterisk, as processes that a test can kill and start again."""

import asyncio
import os
import sys
from contextlib import ExitStack

from tests.support.asterisk import run_asterisk
from tests.support.ports import find_free_port
from tests.support.programs import run_program


class RestartableProcess:
    """Starts in a thread, so that the test's phones keep sending audio meanwhile."""

    def __init__(self, run_process):
        self._run_process = run_process
        self._exit_stack = ExitStack()
        self._process = None

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    @property
    def pid(self):
        return self._process.pid

    async def start(self):
        if not self.is_running:
            self._process = await asyncio.to_thread(
                self._exit_stack.enter_context, self._run_process()
            )

    def kill(self):
        """Sends SIGKILL."""
        self._exit_stack.close()


class AsteriskProcess(RestartableProcess):
    def __init__(self, config):
        super().__init__(lambda: run_asterisk(config))
        self.config = config


class ServerProcess(RestartableProcess):
    def __init__(self, environment, log_path):
        super().__init__(self._run_server)
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.log_path = log_path
        self._environment = environment | {"PORT": self.port, "INTERNAL_URL": self.url}
        self._overrides = {}
        self._command_prefix = []

    def configure(self, overrides, command_prefix):
        """Kills the process if it runs with other options."""
        if (overrides, command_prefix) != (self._overrides, self._command_prefix):
            self.kill()
        self._overrides, self._command_prefix = overrides, command_prefix

    def count_log_events(self, event_name):
        return self.log_path.read_text().count(f'"event": "{event_name}"')

    def is_connected_to_asterisk(self):
        log = self.log_path.read_text()
        return log.rfind("asterisk_connected") > log.rfind("asterisk_unreachable")

    def _run_server(self):
        # The empty environment keeps a developer's own push, SMS and mail settings out.
        environment = {"PATH": os.environ["PATH"]} | self._environment | self._overrides
        arguments = [
            *("env", "-i", *(f"{name}={value}" for name, value in environment.items())),
            *self._command_prefix,
            *(sys.executable, "-m", "deskline.main"),
        ]
        return run_program(arguments, self.log_path, "Uvicorn running on")
